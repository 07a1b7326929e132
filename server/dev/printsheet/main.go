// Command printsheet prints the first sheet of an .xlsx file as JSON rows of unformatted text, for end-to-end tests.
package main

import (
	"encoding/json"
	"errors"
	"io"
	"log"
	"os"

	"github.com/xuri/excelize/v2"
)

func main() {
	if err := printSheet(os.Stdin, os.Stdout); err != nil {
		log.Fatal(err)
	}
}

func printSheet(input io.Reader, output io.Writer) error {
	workbook, err := excelize.OpenReader(input)
	if err != nil {
		return err
	}
	rows, err := workbook.GetRows(workbook.GetSheetName(0), excelize.Options{RawCellValue: true})
	if err = errors.Join(err, workbook.Close()); err != nil {
		return err
	}
	return json.NewEncoder(output).Encode(rows)
}
