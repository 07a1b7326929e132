package pdftext

import (
	"cmp"
	"fmt"
	"io"
	"slices"

	"github.com/jung-kurt/gofpdf"
)

const (
	textLayerFamily   = "mukta"
	invisibleTextMode = 3
)

// Document is a PDF on which paragraphs can be drawn. Text always lies above its other content.
type Document struct {
	*gofpdf.Fpdf
	glyphs []pageGlyph
}

// pageGlyph is a glyph whose x and y are measured from the top left corner of its page.
type pageGlyph struct {
	positionedGlyph
	pageNumber int
	color      Color
}

// NewDocument returns an A4 document without pages, measured in points.
func NewDocument() *Document {
	pdf := gofpdf.New(gofpdf.OrientationPortrait, gofpdf.UnitPoint, gofpdf.PageSizeA4, "")
	pdf.SetAutoPageBreak(false, 0)
	// gofpdf writes into the font's bytes, so each document needs its own copy.
	pdf.AddUTF8FontFromBytes(textLayerFamily, "", regularFont.mustRead())
	pdf.SetFont(textLayerFamily, "", 0)
	return &Document{Fpdf: pdf}
}

// DrawParagraph draws on the current page. left and top are the corner of the box that paragraph was wrapped to.
func (d *Document) DrawParagraph(paragraph Paragraph, left, top float64) {
	d.SetFontSize(paragraph.style.Size)
	for index, current := range paragraph.lines {
		x := left
		if paragraph.style.IsRightAligned {
			x += paragraph.maxWidth - current.width
		}
		baseline := top + (float64(index)*lineHeight+baselineOffset)*paragraph.style.Size

		d.drawTextLayer(current, x, baseline)
		for _, glyph := range current.glyphs {
			glyph.x, glyph.y = x+glyph.x, baseline+glyph.y
			d.glyphs = append(d.glyphs, pageGlyph{glyph, d.PageNo(), paragraph.style.Color})
		}
	}
}

// Output writes the finished document.
func (d *Document) Output(output io.Writer) error {
	// Compression finds only nearby repeats, so drawing equal outlines together shrinks the file severalfold.
	slices.SortStableFunc(d.glyphs, func(a, b pageGlyph) int { return cmp.Compare(a.outline, b.outline) })
	_, pageHeight := d.GetPageSize()
	for _, glyph := range d.glyphs {
		d.SetPage(glyph.pageNumber)
		d.SetFillColor(glyph.color.Red, glyph.color.Green, glyph.color.Blue)
		d.RawWriteStr(fmt.Sprintf("q %.5[1]f 0 0 %.5[1]f %.2[2]f %.2[3]f cm", glyph.scale, glyph.x, pageHeight-glyph.y))
		d.RawWriteStr(glyph.outline)
		d.RawWriteStr("f Q")
	}
	// gofpdf ends the document at the current page.
	d.SetPage(d.PageCount())
	return d.Fpdf.Output(output)
}

// drawTextLayer writes the line invisibly, stretched so that a selection covers the shaped glyphs.
func (d *Document) drawTextLayer(source line, x, baseline float64) {
	unshapedWidth := d.GetStringWidth(source.text)
	if unshapedWidth == 0 {
		return
	}
	d.SetTextRenderingMode(invisibleTextMode)
	d.RawWriteStr(fmt.Sprintf("%.2f Tz", 100*source.width/unshapedWidth))
	d.Text(x, baseline, source.text)
}
