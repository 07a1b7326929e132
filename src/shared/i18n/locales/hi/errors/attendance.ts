export default {
  codes: {
    ALREADY_PUNCHED_IN: 'पंच इन पहले ही हो चुका है',
    NOT_PUNCHED_IN: 'अभी पंच इन नहीं हुआ है',
    LOCATION_REQUIRED: 'आपकी कंपनी में हर पंच के लिए लोकेशन ज़रूरी है।',
    NOT_EMPLOYED_ON_DATE: '{{date}} जुड़ने से पहले या काम के आखिरी दिन के बाद की तारीख है।',
    ATTENDANCE_IN_FUTURE: 'यह समय अभी आया नहीं है। इसके बीतने के बाद फिर कोशिश करें।',
    CORRECTION_REQUEST_EXISTS: 'इस दिन की एक अर्ज़ी पहले से मंज़ूरी के इंतज़ार में है।',
    CORRECTION_REQUEST_CLOSED: 'इस अर्ज़ी पर फ़ैसला हो चुका है या इसे वापस ले लिया गया है।',
  },
  fields: {},
};
