export { createGroupFunctions } from "./createGroupFunctions";
export { deletePartnerData } from "./deletePartnerData";
export { queryUserGroups, readMembership } from "./groupDocuments";
