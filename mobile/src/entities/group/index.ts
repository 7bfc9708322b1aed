export { createKeyedSubscriptions } from "./model/createKeyedSubscriptions";
export { getGroupTitle } from "./model/getGroupTitle";
export { startGroupListener, subscribeToGroupDetails } from "./model/groupListeners";
export {
  createGroupStore,
  createSharedDayStore,
  findGroup,
  findMembership,
  type Group,
  listGroups,
  listMembers,
  listPartners,
  saveGroups,
  saveMembership,
  useGroups,
} from "./model/groupStore";
export { createListenerStatusStore, createObserver, reopenListeners, subscribeWithRetry } from "./model/listenerStatus";
export {
  applyMembershipEdit,
  createMembershipEditStore,
  getEditedMembership,
  type MembershipEdit,
  selectMembershipEdits,
} from "./model/membershipEditStore";
export {
  getDateInTimeZone,
  MAX_CHECK_IN_POINTS,
  MAX_PACE_POINTS,
  MAX_TOTAL_POINTS,
  type MemberWeek,
  POINTS_PER_CHECK_IN,
  summarizeMemberWeek,
} from "./model/memberWeek";
