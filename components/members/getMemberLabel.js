export const getMemberLabel = ({ name, email }) => name || email;
