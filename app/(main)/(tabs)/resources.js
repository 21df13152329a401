export { ResourcesScreen as default } from '../../../components/resources/ui/ResourcesScreen.js';
