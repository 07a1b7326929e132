// Package pdftext measures, wraps and draws text in Indian scripts on a gofpdf page.
//
// gofpdf does no OpenType shaping, so on its own it misplaces vowel signs and forms no conjuncts.
// This package shapes the text, draws each glyph as an outline, and puts the same text invisibly
// beneath it for search and copy. Lengths are points, and y grows down the page.
package pdftext

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/shaping"
	"golang.org/x/image/math/fixed"
)

const (
	// shapingSize is the font size at which all text is shaped; results are scaled to Style.Size.
	shapingSize = 1000
	// Multiples of the font size. They leave room for vowel signs above and below a line.
	lineHeight     = 1.45
	baselineOffset = 1.05
	// maxCharacter ends Unicode's basic plane. gofpdf panics on a character beyond it.
	maxCharacter = 0xFFFF
)

// Color is an sRGB colour.
type Color struct{ Red, Green, Blue int }

// Style is the look of a paragraph.
type Style struct {
	Size           float64
	Color          Color
	IsBold         bool
	IsRightAligned bool
}

// Typesetter lays out paragraphs. It caches fonts and outlines, so reuse it across documents.
// It is not safe for concurrent use.
type Typesetter struct {
	resolver  faceResolver
	segmenter shaping.Segmenter
	shaper    shaping.HarfbuzzShaper
	wrapper   shaping.LineWrapper
	outlines  map[glyphKey]string
}

// Paragraph is text that has been shaped and wrapped, ready to draw.
type Paragraph struct {
	style    Style
	maxWidth float64
	lines    []line
}

type line struct {
	text   string
	width  float64
	glyphs []positionedGlyph
}

// positionedGlyph is an outline, offset in points from the start of its line's baseline.
type positionedGlyph struct {
	outline     string
	x, y, scale float64
}

// NewTypesetter returns a Typesetter with empty caches.
func NewTypesetter() *Typesetter {
	typesetter := &Typesetter{
		resolver: faceResolver{faces: map[*embeddedFont]*font.Face{}},
		outlines: map[glyphKey]string{},
	}
	typesetter.shaper.SetFontCacheSize(len(fallbackFonts) + 2)
	return typesetter
}

// LayOut wraps text to maxWidth, breaking inside a word only if it is wider than a line.
// White space collapses to single spaces; control characters and emoji are dropped.
func (t *Typesetter) LayOut(text string, style Style, maxWidth float64) Paragraph {
	paragraph := Paragraph{style: style, maxWidth: maxWidth}
	characters := []rune(strings.Join(strings.Fields(strings.Map(dropUnprintable, text)), " "))
	if len(characters) == 0 {
		return paragraph
	}

	t.resolver.primary = regularFont
	if style.IsBold {
		t.resolver.primary = boldFont
	}
	var runs []shaping.Output
	input := shaping.Input{Text: characters, RunEnd: len(characters), Size: fixed.I(shapingSize)}
	for _, segment := range t.segmenter.Split(input, &t.resolver) {
		runs = append(runs, t.shaper.Shape(segment))
	}

	maxShapedWidth := int(maxWidth / style.Size * shapingSize)
	wrappedLines, _ := t.wrapper.WrapParagraph(shaping.WrapConfig{}, maxShapedWidth, characters, shaping.NewSliceIterator(runs))
	for _, lineRuns := range wrappedLines {
		paragraph.lines = append(paragraph.lines, t.positionLine(lineRuns, characters, style.Size))
	}
	return paragraph
}

// Height returns the height of all lines. It is 0 for empty text.
func (p Paragraph) Height() float64 { return float64(len(p.lines)) * p.style.Size * lineHeight }

// Width returns the width of the longest line.
func (p Paragraph) Width() float64 {
	var width float64
	for _, current := range p.lines {
		width = max(width, current.width)
	}
	return width
}

func (t *Typesetter) positionLine(runs shaping.Line, characters []rune, size float64) line {
	lastRun := runs[len(runs)-1].Runes
	result := line{text: strings.TrimSpace(string(characters[runs[0].Runes.Offset : lastRun.Offset+lastRun.Count]))}
	toPoints := func(length fixed.Int26_6) float64 { return float64(length) / float64(fixed.I(shapingSize)) * size }

	compareVisualOrder := func(a, b shaping.Output) int { return cmp.Compare(a.VisualIndex, b.VisualIndex) }
	for _, run := range slices.SortedFunc(slices.Values(runs), compareVisualOrder) {
		for _, glyph := range run.Glyphs {
			if outline := t.getOutline(run.Face, glyph.GlyphID); outline != "" {
				result.glyphs = append(result.glyphs, positionedGlyph{
					outline: outline,
					x:       result.width + toPoints(glyph.XOffset),
					y:       -toPoints(glyph.YOffset),
					scale:   size / float64(run.Face.Upem()),
				})
			}
			result.width += toPoints(glyph.Advance)
		}
	}
	return result
}

func dropUnprintable(character rune) rune {
	if character > maxCharacter || (unicode.IsControl(character) && !unicode.IsSpace(character)) {
		return -1
	}
	return character
}
