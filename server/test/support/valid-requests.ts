import { randomUUID } from 'node:crypto';
import { buildParagraph } from '../factories/articles.js';
import { SHOOT_DETAILS } from '../factories/bookings.js';
import { buildClientInput } from '../factories/clients.js';
import { buildEnquiryInput } from '../factories/enquiries.js';
import { createJpeg } from '../factories/media-files.js';
import { PASSWORD } from '../factories/users.js';

const SHOOT_DAY = { callTime: '2027-02-12T06:30', wrapTime: '2027-02-12T17:00' };
const PASSWORD_FORM = { password: PASSWORD, confirmation: PASSWORD };
const AUDITION = { title: 'Bridal casting', startsAt: '2027-02-05T11:00', place: 'Kala Ghoda' };

const photo = await createJpeg();

function toPath({ id }) {
  return { path: { id } };
}

/** Returns a request that succeeds on `scenario` for each operation that takes input, by operation id. */
function buildValidRequests(scenario) {
  const { model, otherModel, pendingPhoto, client, booking, checkIn, enquiry } = scenario;
  const { article, audition, assignment, user, refreshToken, invitation } = scenario;
  const resetLink = { token: scenario.resetToken };
  const invitationLink = { token: scenario.invitationToken };
  const credentials = { email: user.email, password: PASSWORD };
  const shootPlan = { modelIds: [model.id], days: [SHOOT_DAY], timeZone: 'Asia/Kolkata' };
  const shortlist = { query: { ids: `${model.id},${otherModel.id}` } };
  const mediaSelection = { ...toPath(model), body: { mediaIds: [pendingPhoto.id] } };

  return {
    logIn: { body: credentials },
    refreshSession: { body: { refreshToken } },
    logOut: { body: { refreshToken } },
    requestPasswordReset: { body: { email: user.email } },
    getPasswordReset: { query: resetLink },
    confirmPasswordReset: { body: { ...resetLink, password: PASSWORD } },
    getPasswordResetPage: { query: resetLink },
    submitPasswordResetPage: { query: resetLink, body: PASSWORD_FORM },

    createInvitation: { body: { email: `${randomUUID()}@example.com`, role: 'staff' } },
    getInvitationByToken: { query: invitationLink },
    acceptInvitation: { body: { ...invitationLink, password: PASSWORD } },
    resendInvitation: toPath(invitation),
    revokeInvitation: toPath(invitation),
    getInvitationPage: { query: invitationLink },
    submitInvitationPage: { query: invitationLink, body: PASSWORD_FORM },

    updateCurrentUser: { body: { reminderLeadMin: 60 } },
    deleteCurrentUser: { body: { password: PASSWORD } },
    removeUser: toPath(user),
    submitAccountDeletionPage: { body: { ...credentials, confirmed: 'yes' } },

    getModel: toPath(model),
    createModel: { body: { displayName: 'Ira Menon', division: 'women', heightCm: 175 } },
    updateModel: { ...toPath(model), body: { city: 'Pune' } },
    getModelAccount: toPath(model),
    getCompCard: toPath(model),
    getModelSharePage: toPath(model),
    getModelSharePreview: toPath(model),
    getShortlistSharePage: shortlist,
    getShortlistSharePreview: shortlist,

    getFile: { path: { collection: 'media', id: scenario.approvedPhoto.id, fileName: 'full.jpg' } },
    uploadMedia: { body: { modelId: model.id, kind: 'photo', file: photo } },
    reviewMedia: { ...toPath(pendingPhoto), body: { status: 'approved' } },
    deleteMedia: toPath(pendingPhoto),
    approvePendingMedia: mediaSelection,
    reorderMedia: mediaSelection,

    submitEnquiry: { header: { 'x-device-id': randomUUID() }, body: buildEnquiryInput([model.id]) },
    getEnquiry: toPath(enquiry),
    updateEnquiry: { ...toPath(enquiry), body: { status: 'in_progress' } },
    convertEnquiry: {
      ...toPath(enquiry),
      body: { ...SHOOT_DETAILS, ...shootPlan, client: buildClientInput() },
    },

    createClient: { body: buildClientInput() },
    getClient: toPath(client),
    updateClient: { ...toPath(client), body: { notes: 'Pays in 30 days.' } },

    createBooking: {
      body: {
        ...SHOOT_DETAILS,
        ...SHOOT_DAY,
        modelId: model.id,
        clientId: client.id,
        status: 'confirmed',
      },
    },
    getBooking: toPath(booking),
    updateBooking: { ...toPath(booking), body: { locationName: 'Mehboob Studio' } },
    searchBookingOverlaps: { body: shootPlan },
    listBookingDays: { query: { from: '2027-02-01', to: '2027-02-28' } },

    createCheckIn: { body: { bookingId: booking.id, lat: booking.lat, lng: booking.lng } },
    getCheckIn: toPath(checkIn),
    reviewCheckIn: { ...toPath(checkIn), body: { reviewStatus: 'disputed' } },

    createAudition: { body: { ...AUDITION, modelIds: [model.id] } },
    getAudition: toPath(audition),
    updateAudition: { ...toPath(audition), body: AUDITION },
    deleteAudition: toPath(audition),
    createAssignment: { body: { auditionId: audition.id, modelId: otherModel.id } },
    updateAssignment: { ...toPath(assignment), body: { response: 'attending' } },
    deleteAssignment: toPath(assignment),

    createArticle: {
      body: { title: 'Monsoon light', category: 'news', body: [buildParagraph('It rained.')] },
    },
    getArticle: toPath(article),
    updateArticle: { ...toPath(article), body: { body: [buildParagraph('It stopped.')] } },
    deleteArticle: toPath(article),
    uploadArticleImage: { ...toPath(article), body: { file: photo } },

    getFont: { path: { name: 'sans.ttf' } },
    createErrorReport: {
      body: {
        errorName: 'TypeError',
        frames: [{ functionName: 'RosterScreen', line: 1, column: 20 }],
        platform: 'ios',
        appVersion: '1.0.0',
      },
    },
  };
}

export function buildValidRequest(scenario, { operationId }) {
  return buildValidRequests(scenario)[operationId] ?? {};
}
