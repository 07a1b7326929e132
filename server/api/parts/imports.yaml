paths:
  /member-imports:
    post:
      operationId: importMembers
      tags: [Members]
      summary: Check an .xlsx or .csv employee list of up to 10 MB and 10,000 rows, and add its valid rows in one transaction.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { name: dryRun, in: query, description: Whether to store nothing. Defaults to false., schema: { type: boolean } }
        - { name: sendInvites, in: query, description: Defaults to false. Invites go out after the response., schema: { type: boolean } }
        - name: manualWithoutMobile
          in: query
          description: Whether a row with neither a mobile number nor an attendance mode gets manual attendance. Defaults to false.
          schema: { type: boolean }
        - name: mapping
          in: query
          description: Corrections to the column matching, as `index=field` pairs. An empty field leaves the column out.
          example: 0=name,4=salary.basic,5=
          schema: { type: string, maxLength: 4000 }
        - { name: language, in: query, description: The language of field labels., schema: { $ref: '#/components/schemas/Language' } }
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/MemberImportUpload' } } }
      responses:
        '200': { description: The result for every row., content: { application/json: { schema: { $ref: '#/components/schemas/MemberImport' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /member-imports/template:
    get:
      operationId: getMemberImportTemplate
      tags: [Members]
      summary: Download an empty employee list to fill in.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: format, in: query, description: Defaults to xlsx., schema: { $ref: '#/components/schemas/SpreadsheetFormat' } }
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The file, as an attachment.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
            text/csv: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Problem' }

  /member-export:
    get:
      operationId: exportMembers
      tags: [Members]
      summary: Download the employee list in the layout of the import, with unmasked identifiers.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: format, in: query, description: Defaults to xlsx., schema: { $ref: '#/components/schemas/SpreadsheetFormat' } }
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The file, as an attachment.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
            text/csv: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Problem' }

errorCodes:
  FILE_UNPACKS_TOO_LARGE: 413
  FILE_TOO_MANY_ROWS: 413
  FILE_TOO_MANY_COLUMNS: 413
  FILE_UNREADABLE: 422
  FILE_NOT_UTF8: 422
  FILE_UNCLOSED_QUOTE: 422
  FILE_EMPTY: 422

fieldErrorCodes: [INVALID_DATE, INVALID_AMOUNT, SHORTENED_NUMBER, UNKNOWN_OPTION, UNREADABLE_TEXT, EXTRA_CELLS, SALARY_MISMATCH, ALREADY_LEFT, OWNER_ONLY]

schemas:
  SpreadsheetFormat: { type: string, enum: [xlsx, csv] }
  MemberImportUpload:
    type: object
    required: [file]
    properties:
      file: { type: string, format: binary }
  MemberImport:
    type: object
    required: [items, nextCursor, columns, fields, validCount, invalidCount]
    properties:
      items: { type: array, description: Every row of the file. There is one page., items: { $ref: '#/components/schemas/ImportRow' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
      columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
      fields: { type: array, description: What a column can be matched to., items: { $ref: '#/components/schemas/ImportField' } }
      validCount: { type: integer, description: The rows that were added or would be. }
      invalidCount: { type: integer }
  ImportRow:
    type: object
    required: [rowNumber, member, errors]
    properties:
      rowNumber: { type: integer, description: As a spreadsheet program shows it. }
      member: { $ref: '#/components/schemas/MemberInput' }
      memberId: { type: string, format: uuid, description: Set when the row was stored. }
      errors: { type: array, items: { $ref: '#/components/schemas/ImportError' } }
  ImportError:
    type: object
    required: [field, code]
    properties:
      field: { type: string, description: The `field` of an ImportField. It is `row` for EXTRA_CELLS. }
      code: { $ref: '#/components/schemas/FieldErrorCode' }
      cell: { type: string, example: E5, description: Absent when no column is matched to the field. }
      value: { type: string, description: The start of the cell's text. }
  ImportColumn:
    type: object
    required: [index, letter, header, sample, field]
    properties:
      index: { type: integer }
      letter: { type: string }
      header: { type: string }
      sample: { type: string, description: The start of the column's first value. }
      field: { type: string, description: Empty when the column is left out. }
  ImportField:
    type: object
    required: [field, label, required]
    properties:
      field: { type: string, example: salary.basic }
      label: { type: string }
      required: { type: boolean }
