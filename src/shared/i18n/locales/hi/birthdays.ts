export default {
  title: 'जन्मदिन',
  today: 'आज जन्मदिन है',
  daysUntil_one: '{{count}} दिन बाद',
  daysUntil_other: '{{count}} दिन बाद',
  wish: 'बधाई दें',
  wishLabel: '{{name}} को जन्मदिन की बधाई दें',
  wished: 'बधाई दी',
  wishSent: '{{name}} को आपकी बधाई भेज दी',
  celebration: {
    title: 'जन्मदिन मुबारक, {{name}}!',
    message: '{{company}} की पूरी टीम की ओर से ढेरों शुभकामनाएँ।',
    wishers: '{{names}} ने बधाई दी',
    wishersAndMore_one: '{{names}} और {{count}} साथी ने बधाई दी',
    wishersAndMore_other: '{{names}} और {{count}} साथियों ने बधाई दी',
  },
  empty: {
    title: 'अगले 30 दिनों में कोई जन्मदिन नहीं',
    message: 'प्रोफ़ाइल में जन्म की तारीख हो, तो जन्मदिन यहाँ दिखता है।',
  },
  visibility: {
    label: 'मेरा जन्मदिन टीम को दिखाएँ',
    hint: 'सिर्फ़ दिन और महीना दिखता है, साल कभी नहीं।',
  },
};
