import { ACTOR_NAMES } from './scenario.js';

/**
 * The status of each operation's valid request for: a visitor, the owning talent, another talent,
 * staff and an admin. It is the specification, so never derive it from the routes.
 */
// prettier-ignore
export const ACCESS_TABLE = {
  logIn:                     [200, 200, 200, 200, 200],
  refreshSession:            [200, 200, 200, 200, 200],
  logOut:                    [204, 204, 204, 204, 204],
  requestPasswordReset:      [204, 204, 204, 204, 204],
  getPasswordReset:          [200, 200, 200, 200, 200],
  confirmPasswordReset:      [200, 200, 200, 200, 200],
  getPasswordResetPage:      [200, 200, 200, 200, 200],
  submitPasswordResetPage:   [200, 200, 200, 200, 200],

  createInvitation:          [401, 403, 403, 403, 201],
  listInvitations:           [401, 403, 403, 403, 200],
  resendInvitation:          [401, 403, 403, 403, 200],
  revokeInvitation:          [401, 403, 403, 403, 204],
  getInvitationByToken:      [200, 200, 200, 200, 200],
  acceptInvitation:          [200, 200, 200, 200, 200],
  getInvitationPage:         [200, 200, 200, 200, 200],
  submitInvitationPage:      [200, 200, 200, 200, 200],

  getCurrentUser:            [401, 200, 200, 200, 200],
  updateCurrentUser:         [401, 200, 200, 200, 200],
  deleteCurrentUser:         [401, 204, 204, 204, 204],
  listUsers:                 [401, 403, 403, 403, 200],
  removeUser:                [401, 403, 403, 403, 204],
  getAccountDeletionPage:    [200, 200, 200, 200, 200],
  submitAccountDeletionPage: [200, 200, 200, 200, 200],

  listModels:                [200, 200, 200, 200, 200],
  getFilterOptions:          [200, 200, 200, 200, 200],
  getModel:                  [200, 200, 200, 200, 200],
  createModel:               [401, 403, 403, 201, 201],
  updateModel:               [401, 200, 404, 200, 200],
  getModelAccount:           [401, 403, 403, 200, 200],
  getCompCard:               [200, 200, 200, 200, 200],
  getModelSharePage:         [200, 200, 200, 200, 200],
  getModelSharePreview:      [200, 200, 200, 200, 200],
  getShortlistSharePage:     [200, 200, 200, 200, 200],
  getShortlistSharePreview:  [200, 200, 200, 200, 200],

  getFile:                   [200, 200, 200, 200, 200],
  listMedia:                 [200, 200, 200, 200, 200],
  listPendingMedia:          [401, 403, 403, 200, 200],
  uploadMedia:               [401, 201, 404, 201, 201],
  reviewMedia:               [401, 403, 403, 200, 200],
  deleteMedia:               [401, 204, 404, 204, 204],
  approvePendingMedia:       [401, 403, 403, 204, 204],
  reorderMedia:              [401, 204, 404, 204, 204],

  submitEnquiry:             [201, 201, 201, 201, 201],
  listEnquiries:             [401, 403, 403, 200, 200],
  getEnquiry:                [401, 403, 403, 200, 200],
  updateEnquiry:             [401, 403, 403, 200, 200],
  convertEnquiry:            [401, 403, 403, 201, 201],

  listClients:               [401, 403, 403, 200, 200],
  createClient:              [401, 403, 403, 201, 201],
  getClient:                 [401, 403, 403, 200, 200],
  updateClient:              [401, 403, 403, 200, 200],

  listBookings:              [401, 200, 200, 200, 200],
  createBooking:             [401, 403, 403, 201, 201],
  getBooking:                [401, 200, 404, 200, 200],
  updateBooking:             [401, 403, 403, 200, 200],
  searchBookingOverlaps:     [401, 403, 403, 200, 200],
  listBookingDays:           [401, 403, 403, 200, 200],
  listBookingLocations:      [401, 403, 403, 200, 200],

  listCheckIns:              [401, 200, 200, 200, 200],
  createCheckIn:             [401, 201, 404, 403, 403],
  getCheckIn:                [401, 200, 404, 200, 200],
  reviewCheckIn:             [401, 403, 403, 200, 200],

  listAuditions:             [401, 200, 200, 200, 200],
  createAudition:            [401, 403, 403, 201, 201],
  getAudition:               [401, 200, 404, 200, 200],
  updateAudition:            [401, 403, 403, 200, 200],
  deleteAudition:            [401, 403, 403, 204, 204],
  listAssignments:           [401, 200, 200, 200, 200],
  createAssignment:          [401, 403, 403, 201, 201],
  updateAssignment:          [401, 200, 404, 200, 200],
  deleteAssignment:          [401, 403, 403, 204, 204],

  listArticles:              [200, 200, 200, 200, 200],
  createArticle:             [401, 403, 403, 201, 201],
  getArticle:                [200, 200, 200, 200, 200],
  updateArticle:             [401, 403, 403, 200, 200],
  deleteArticle:             [401, 403, 403, 204, 204],
  uploadArticleImage:        [401, 403, 403, 201, 201],

  getDashboard:              [401, 403, 403, 200, 200],
  listTimeZones:             [401, 403, 403, 200, 200],
  getPrivacyPage:            [200, 200, 200, 200, 200],
  getPrivacyNotice:          [200, 200, 200, 200, 200],
  getFont:                   [200, 200, 200, 200, 200],
  createErrorReport:         [204, 204, 204, 204, 204],
  checkHealth:               [200, 200, 200, 200, 200],
};

/** Returns the most privileged actor whose valid request succeeds. */
export function getPermittedActor({ actors }, { operationId }) {
  return actors[ACTOR_NAMES[ACCESS_TABLE[operationId].findLastIndex((status) => status < 300)]];
}
