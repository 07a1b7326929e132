export default {
  codes: {
    RECEIPT_IN_USE: 'यह खरीद पहले ही दूसरी कंपनी के लिए इस्तेमाल हो चुकी है।',
    INVALID_RECEIPT: 'स्टोर से इस खरीद की पुष्टि नहीं हो सकी।',
    RECEIPT_EXPIRED: 'इस खरीद का प्लान पहले ही खत्म हो चुका है।',
    DELETION_REQUEST_CLOSED: 'इस अर्ज़ी पर फ़ैसला हो चुका है, या यह वापस ले ली गई है।',
  },
  fields: {
    COMPANY_NAME_MISMATCH: 'यह कंपनी का नाम नहीं है',
  },
};
