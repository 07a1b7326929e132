export default {
  codes: {
    RECEIPT_IN_USE: 'This purchase has already been used for another company.',
    INVALID_RECEIPT: 'We could not confirm this purchase with the store.',
    RECEIPT_EXPIRED: 'The plan of this purchase has already ended.',
    DELETION_REQUEST_CLOSED: 'This request has already been decided or withdrawn.',
  },
  fields: {
    COMPANY_NAME_MISMATCH: 'This is not the company’s name',
  },
};
