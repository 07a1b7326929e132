export default {
  codes: {
    FILE_UNPACKS_TOO_LARGE:
      'This file holds more than {{megabytes}} MB of data. Copy only the staff list into a new file.',
    FILE_TOO_MANY_ROWS: 'A file can have up to {{limit}} rows. Split it into smaller files.',
    FILE_TOO_MANY_COLUMNS: 'A file can have up to {{limit}} columns. Remove the ones you do not need.',
    FILE_UNREADABLE:
      'We cannot open this file. Save it as an Excel workbook (.xlsx) without a password, or as CSV.',
    FILE_NOT_UTF8:
      'We cannot read the text in cell {{cell}}. In Excel, choose Save As and pick “Excel Workbook” or “CSV UTF-8”.',
    FILE_UNCLOSED_QUOTE:
      'Cell {{cell}} has a quotation mark (") that is never closed. Remove it and try again.',
    FILE_EMPTY: 'This file has no employees in it. Put one person on each row below the headings.',
  },
  fields: {
    INVALID_DATE: 'This is not a date. Write it as DD/MM/YYYY',
    INVALID_AMOUNT: 'Write the amount in rupees, like 20,000',
    SHORTENED_NUMBER: 'Excel has cut this number short. Set the column’s format to Text and type it again',
    UNKNOWN_OPTION: 'This is not one of the choices. Check the spelling, or leave it blank',
    UNREADABLE_TEXT:
      'The letters were lost when the file was saved. Save the original as .xlsx or “CSV UTF-8”',
    EXTRA_CELLS:
      'This row has more values than there are headings. Remove the commas from its amounts and names',
    SALARY_MISMATCH: 'Basic and the allowances add up to more than the monthly salary',
    ALREADY_LEFT: 'This person has left. Clear the last working day to add them',
    OWNER_ONLY: 'Only the owner can give this role',
  },
};
