export default {
  tabs: {
    home: 'होम',
    attendance: 'हाज़िरी',
    leave: 'छुट्टी',
    salary: 'वेतन',
    team: 'टीम',
    approvals: 'मंज़ूरी',
    payroll: 'वेतन',
    more: 'और',
  },
  tabWithBadge: '{{label}}, {{badgeCount}} बाकी',
  screenError: {
    title: 'यह स्क्रीन नहीं खुल सकी',
    message: 'आपका सेव किया हुआ सब सुरक्षित है। इंटरनेट देखकर फिर कोशिश करें।',
  },
};
