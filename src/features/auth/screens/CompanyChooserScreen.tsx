export default function CompanyChooserScreen() { return null; }
