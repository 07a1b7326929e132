package pdftext

import (
	"fmt"

	"github.com/jung-kurt/gofpdf"
)

const (
	textLayerFamily   = "mukta"
	invisibleTextMode = 3
)

// NewDocument returns an A4 document without pages, measured in points, on which paragraphs can be drawn.
func NewDocument() *gofpdf.Fpdf {
	pdf := gofpdf.New(gofpdf.OrientationPortrait, gofpdf.UnitPoint, gofpdf.PageSizeA4, "")
	pdf.SetAutoPageBreak(false, 0)
	// gofpdf writes into the font's bytes, so each document needs its own copy.
	pdf.AddUTF8FontFromBytes(textLayerFamily, "", regularFont.mustRead())
	pdf.SetFont(textLayerFamily, "", 0)
	return pdf
}

// Draw draws the paragraph on the current page of a document from NewDocument.
// left and top are the corner of the box that it was wrapped to. It changes the fill colour.
func (p Paragraph) Draw(pdf *gofpdf.Fpdf, left, top float64) {
	_, pageHeight := pdf.GetPageSize()
	pdf.SetFillColor(p.style.Color.Red, p.style.Color.Green, p.style.Color.Blue)
	pdf.SetFontSize(p.style.Size)
	for index, current := range p.lines {
		x := left
		if p.style.IsRightAligned {
			x += p.maxWidth - current.width
		}
		baseline := top + (float64(index)*lineHeight+baselineOffset)*p.style.Size

		current.drawTextLayer(pdf, x, baseline)
		for _, glyph := range current.glyphs {
			pdf.RawWriteStr(fmt.Sprintf("q %.5[1]f 0 0 %.5[1]f %.2[2]f %.2[3]f cm", glyph.scale, x+glyph.x, pageHeight-baseline-glyph.y))
			pdf.RawWriteStr(glyph.outline)
			pdf.RawWriteStr("f Q")
		}
	}
}

// drawTextLayer writes the line invisibly, stretched so that a selection covers the shaped glyphs.
func (l line) drawTextLayer(pdf *gofpdf.Fpdf, x, baseline float64) {
	unshapedWidth := pdf.GetStringWidth(l.text)
	if unshapedWidth == 0 {
		return
	}
	pdf.SetTextRenderingMode(invisibleTextMode)
	pdf.RawWriteStr(fmt.Sprintf("%.2f Tz", 100*l.width/unshapedWidth))
	pdf.Text(x, baseline, l.text)
}
