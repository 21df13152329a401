export { MembersScreen as default } from '../../components/members/ui/MembersScreen.js';
