package payrollfile

import "kaamkaaj/internal/pdftext"

// Lengths are points on an A4 page.
const (
	pageWidth    = 595.28
	pageHeight   = 841.89
	pageMargin   = 40.0
	contentWidth = pageWidth - 2*pageMargin
	columnGap    = 24.0
	columnWidth  = (contentWidth - columnGap) / 2
	cellPadding  = 8.0
	blockGap     = 12.0
	footerTop    = pageHeight - pageMargin
	contentEnd   = footerTop - cellPadding
	ruleWidth    = 0.6
)

// The colours are the app's, and stay legible on a black-and-white printer.
var (
	navyColor      = pdftext.Color{Red: 0x05, Green: 0x26, Blue: 0x4A}
	secondaryColor = pdftext.Color{Red: 0x4A, Green: 0x66, Blue: 0x7A}
	dangerColor    = pdftext.Color{Red: 0xB8, Green: 0x40, Blue: 0x40}
	ruleColor      = pdftext.Color{Red: 0xD5, Green: 0xDA, Blue: 0xE2}
	bandColor      = pdftext.Color{Red: 0xF3, Green: 0xF4, Blue: 0xF8}
	highlightColor = pdftext.Color{Red: 0xE4, Green: 0xF0, Blue: 0xFF}
)

var (
	titleStyle   = pdftext.Style{Size: 17, Color: navyColor, IsBold: true}
	figureStyle  = pdftext.Style{Size: 12, Color: navyColor, IsBold: true}
	headingStyle = pdftext.Style{Size: 10, Color: navyColor, IsBold: true}
	bodyStyle    = pdftext.Style{Size: 10, Color: navyColor}
	labelStyle   = pdftext.Style{Size: 9.5, Color: secondaryColor}
	footerStyle  = pdftext.Style{Size: 8.5, Color: secondaryColor}
	noticeStyle  = pdftext.Style{Size: 10, Color: dangerColor, IsBold: true}
)

// cell is text in a row. The widths of the first and last cells include the row's padding.
type cell struct {
	text  string
	style pdftext.Style
	width float64
}

// rowStyle is the decoration of a row.
type rowStyle struct {
	horizontalPadding, verticalPadding float64
	background                         *pdftext.Color
	hasRuleBelow                       bool
}

var (
	plainRow = rowStyle{}
	fieldRow = rowStyle{horizontalPadding: cellPadding, verticalPadding: 1}
	lineRow  = rowStyle{horizontalPadding: cellPadding, verticalPadding: 2.5, hasRuleBelow: true}
	totalRow = rowStyle{horizontalPadding: cellPadding, verticalPadding: 2.5}
	bandRow  = rowStyle{horizontalPadding: cellPadding, verticalPadding: 2.5, background: &bandColor}
)

// position is a height on a page. Pages count from 1.
type position struct {
	pageNumber int
	y          float64
}

// pageWriter draws rows downwards and continues on the next page when one does not fit.
type pageWriter struct {
	pdf        *pdftext.Document
	typesetter *pdftext.Typesetter
	position
	left float64
}

func newPageWriter(typesetter *pdftext.Typesetter) *pageWriter {
	writer := &pageWriter{pdf: pdftext.NewDocument(), typesetter: typesetter, left: pageMargin}
	writer.moveTo(position{pageNumber: 1, y: pageMargin})
	return writer
}

func (w *pageWriter) moveTo(target position) {
	if target.pageNumber > w.pdf.PageCount() {
		w.pdf.AddPage()
	}
	w.pdf.SetPage(target.pageNumber)
	w.position = target
}

// reserveHeight starts the next page unless height fits on this one.
func (w *pageWriter) reserveHeight(height float64) {
	if w.y+height > contentEnd {
		w.moveTo(position{pageNumber: w.pageNumber + 1, y: pageMargin})
	}
}

func (w *pageWriter) drawRow(style rowStyle, cells ...cell) {
	paragraphs := make([]pdftext.Paragraph, len(cells))
	var width, height float64
	for index, current := range cells {
		textWidth := current.width
		if index == 0 {
			textWidth -= style.horizontalPadding
		}
		if index == len(cells)-1 {
			textWidth -= style.horizontalPadding
		}
		paragraphs[index] = w.typesetter.LayOut(current.text, current.style, textWidth)
		width += current.width
		height = max(height, paragraphs[index].Height()+2*style.verticalPadding)
	}
	w.reserveHeight(height)

	if style.background != nil {
		w.fillRectangle(*style.background, w.y, width, height)
	}
	x := w.left
	for index, paragraph := range paragraphs {
		w.pdf.DrawParagraph(paragraph, max(x, w.left+style.horizontalPadding), w.y+style.verticalPadding)
		x += cells[index].width
	}
	w.y += height
	if style.hasRuleBelow {
		w.fillRectangle(ruleColor, w.y-ruleWidth, width, ruleWidth)
	}
}

// drawColumns runs each function in its own half of the page, and continues below the longer.
func (w *pageWriter) drawColumns(drawLeft, drawRight func()) {
	w.drawSideBySide(columnWidth+columnGap, drawLeft, drawRight)
}

func (w *pageWriter) drawSideBySide(rightOffset float64, drawLeft, drawRight func()) {
	start := w.position
	drawLeft()
	leftEnd := w.position

	w.moveTo(start)
	w.left = pageMargin + rightOffset
	drawRight()
	w.left = pageMargin

	if leftEnd.pageNumber > w.pageNumber || (leftEnd.pageNumber == w.pageNumber && leftEnd.y > w.y) {
		w.moveTo(leftEnd)
	}
}

func (w *pageWriter) fillRectangle(color pdftext.Color, top, width, height float64) {
	w.pdf.SetFillColor(color.Red, color.Green, color.Blue)
	w.pdf.Rect(w.left, top, width, height, "F")
}

func alignRight(style pdftext.Style) pdftext.Style {
	style.IsRightAligned = true
	return style
}
