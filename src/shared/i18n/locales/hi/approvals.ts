export default {
  title: 'मंज़ूरी',
  waiting_one: '{{count}} अर्ज़ी पर आपका फ़ैसला बाकी है',
  waiting_other: '{{count}} अर्ज़ियों पर आपका फ़ैसला बाकी है',
  filter: 'किस तरह की अर्ज़ी',
  kinds: { leave: 'छुट्टी', correction: 'हाज़िरी', deletion: 'डेटा हटाना' },
  empty: {
    title: 'कोई अर्ज़ी बाकी नहीं',
    message: 'टीम की छुट्टी और हाज़िरी सुधार की अर्ज़ियाँ यहाँ दिखेंगी।',
    action: 'देखें कौन छुट्टी पर है',
  },
  askedOn: 'अर्ज़ी दी: {{date}}',
  approve: 'मंज़ूर करें',
  reject: 'नामंज़ूर करें',
  approved: '{{name}} की अर्ज़ी मंज़ूर हुई',
  rejected: '{{name}} की अर्ज़ी नामंज़ूर हुई',
  rejection: {
    title: 'अर्ज़ी नामंज़ूर करें',
    subtitle: 'आपकी लिखी वजह {{name}} को दिखेगी।',
    comment: 'वजह',
    submit: 'अर्ज़ी नामंज़ूर करें',
  },
};
