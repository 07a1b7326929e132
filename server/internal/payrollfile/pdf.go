package payrollfile

import (
	"fmt"
	"io"
	"sync"

	"kaamkaaj/api"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/pdftext"
)

const (
	periodWidth     = 150.0
	amountWidth     = 76.0
	rateWidth       = 66.0
	fieldLabelWidth = 104.0
	// minBlockHeight keeps a heading with its first row.
	minBlockHeight = 52.0
)

// typesetters keeps shaping caches warm between slips.
var typesetters = sync.Pool{New: func() any { return pdftext.NewTypesetter() }}

// writePDF prints document on A4 pages: one, unless it has very many lines.
func writePDF(output io.Writer, document api.PayslipDocument) error {
	typesetter, _ := typesetters.Get().(*pdftext.Typesetter)
	defer typesetters.Put(typesetter)

	w := newPageWriter(typesetter)
	w.pdf.SetCreator("Kaamkaaj", false)
	w.pdf.SetTitle(document.Title+", "+document.Period, true)

	w.drawLetterhead(document)
	w.drawColumns(
		func() { w.drawFields(document.EmployeeDetails, columnWidth) },
		func() { w.drawFields(document.PayDetails, columnWidth) },
	)
	w.drawAttendance(document.Attendance)
	w.drawColumns(
		func() { w.drawSection(&document.Earnings); w.drawSection(document.Additions) },
		func() { w.drawSection(&document.Deductions) },
	)
	w.drawNet(document)
	w.drawNotes(document.Notes)
	w.drawColumns(
		func() { w.drawAmountFields(document.YearToDate) },
		func() { w.drawSection(document.EmployerContributions) },
	)
	w.drawFields(document.UnpaidDays, contentWidth)
	w.drawFooters(document)
	return w.pdf.Output(output)
}

func (w *pageWriter) drawLetterhead(document api.PayslipDocument) {
	const employerWidth, ruleHeight = contentWidth - periodWidth, 1.5
	w.drawSideBySide(employerWidth, func() {
		w.drawRow(plainRow, cell{document.EmployerName, titleStyle, employerWidth})
		w.drawRow(plainRow, cell{optional.Get(document.EmployerAddress), labelStyle, employerWidth})
	}, func() {
		w.drawRow(plainRow, cell{document.Title, alignRight(titleStyle), periodWidth})
		w.drawRow(plainRow, cell{document.Period, alignRight(figureStyle), periodWidth})
	})
	w.drawRow(plainRow, cell{optional.Get(document.DraftNotice), noticeStyle, contentWidth})
	w.y += cellPadding
	w.fillRectangle(navyColor, w.y, contentWidth, ruleHeight)
	w.y += ruleHeight
}

func (w *pageWriter) drawHeading(cells ...cell) {
	w.y += blockGap
	w.reserveHeight(minBlockHeight)
	w.drawRow(bandRow, cells...)
	w.y += fieldRow.verticalPadding
}

func (w *pageWriter) drawFields(group api.SlipFieldGroup, width float64) {
	if len(group.Fields) == 0 {
		return
	}
	w.drawHeading(cell{group.Title, headingStyle, width})
	for _, field := range group.Fields {
		w.drawRow(fieldRow, cell{field.Label, labelStyle, fieldLabelWidth}, cell{field.Value, bodyStyle, width - fieldLabelWidth})
	}
}

func (w *pageWriter) drawAmountFields(group api.SlipFieldGroup) {
	const valueWidth = 90.0
	w.drawHeading(cell{group.Title, headingStyle, columnWidth})
	for index, field := range group.Fields {
		row, style := lineRow, bodyStyle
		if isTotal := index == len(group.Fields)-1; isTotal {
			row, style = totalRow, headingStyle
		}
		w.drawRow(row, cell{field.Label, style, columnWidth - valueWidth}, cell{field.Value, alignRight(style), valueWidth})
	}
}

// drawAttendance puts the counts side by side, each above its label.
func (w *pageWriter) drawAttendance(group api.SlipFieldGroup) {
	width := contentWidth / float64(len(group.Fields))
	var counts, labels []cell
	for _, field := range group.Fields {
		counts = append(counts, cell{field.Value, figureStyle, width})
		labels = append(labels, cell{field.Label, footerStyle, width})
	}
	w.drawHeading(cell{group.Title, headingStyle, contentWidth})
	row := rowStyle{horizontalPadding: cellPadding}
	w.drawRow(row, counts...)
	w.drawRow(row, labels...)
}

func (w *pageWriter) drawSection(section *api.SlipSection) {
	if section == nil {
		return
	}
	if section.RateLabel == nil {
		w.drawHeading(cell{section.Title, headingStyle, columnWidth})
	} else {
		w.drawHeading(
			cell{section.Title, headingStyle, columnWidth - rateWidth - amountWidth},
			cell{*section.RateLabel, alignRight(labelStyle), rateWidth},
			cell{optional.Get(section.AmountLabel), alignRight(labelStyle), amountWidth})
	}
	for _, line := range section.Lines {
		label := cell{line.Label, bodyStyle, columnWidth - amountWidth}
		amount := cell{money.Format(line.Amount), alignRight(bodyStyle), amountWidth}
		if line.MonthlyRate == nil {
			w.drawRow(lineRow, label, amount)
			continue
		}
		label.width -= rateWidth
		w.drawRow(lineRow, label, cell{money.Format(*line.MonthlyRate), alignRight(labelStyle), rateWidth}, amount)
	}
	w.drawRow(totalRow,
		cell{section.TotalLabel, headingStyle, columnWidth - amountWidth},
		cell{money.Format(section.Total), alignRight(headingStyle), amountWidth})
}

func (w *pageWriter) drawNet(document api.PayslipDocument) {
	w.y += blockGap
	w.reserveHeight(minBlockHeight)
	row := rowStyle{horizontalPadding: cellPadding, verticalPadding: 3, background: &highlightColor}
	w.drawRow(row,
		cell{document.Net.Label, titleStyle, contentWidth / 2},
		cell{money.Format(document.Net.Amount), alignRight(titleStyle), contentWidth / 2})
	w.drawRow(row, cell{document.NetInWords, bodyStyle, contentWidth})
}

func (w *pageWriter) drawNotes(notes []string) {
	if len(notes) > 0 {
		w.y += blockGap / 2
	}
	for _, note := range notes {
		w.drawRow(fieldRow, cell{note, labelStyle, contentWidth})
	}
}

func (w *pageWriter) drawFooters(document api.PayslipDocument) {
	pageCount := w.pdf.PageCount()
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		w.pdf.SetPage(pageNumber)
		w.fillRectangle(ruleColor, footerTop, contentWidth, ruleWidth)
		w.pdf.DrawParagraph(w.typesetter.LayOut(document.Footer, footerStyle, contentWidth), pageMargin, footerTop+cellPadding/2)
		if pageCount > 1 {
			pageLabel := fmt.Sprintf("%s · %d / %d", document.Period, pageNumber, pageCount)
			w.pdf.DrawParagraph(w.typesetter.LayOut(pageLabel, alignRight(footerStyle), contentWidth), pageMargin, footerTop+cellPadding/2)
		}
	}
}
