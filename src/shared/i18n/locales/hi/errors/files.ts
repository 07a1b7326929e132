export default {
  codes: { RUN_NOT_FINALISED: 'पहले इस महीने का वेतन फ़ाइनल करें। फ़ाइलें उसके बाद मिलेंगी।' },
  fields: {},
};
