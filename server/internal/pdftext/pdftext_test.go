package pdftext

import (
	"bytes"
	"io"
	"strings"
	"testing"

	"github.com/go-text/typesetting/language"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

var bodyStyle = Style{Size: 10}

func listOutlines(typesetter *Typesetter, text string) []string {
	var outlines []string
	for _, glyph := range typesetter.LayOut(text, bodyStyle, 500).lines[0].glyphs {
		outlines = append(outlines, glyph.outline)
	}
	return outlines
}

func listLineTexts(paragraph Paragraph) []string {
	var texts []string
	for _, current := range paragraph.lines {
		texts = append(texts, current.text)
	}
	return texts
}

func TestShortIVowelSignIsDrawnBeforeItsConsonant(t *testing.T) {
	typesetter := NewTypesetter()
	syllable := listOutlines(typesetter, "कि")
	require.Len(t, syllable, 2)
	assert.Equal(t, listOutlines(typesetter, "क")[0], syllable[1])
}

func TestConjunctIsOneGlyph(t *testing.T) {
	assert.Len(t, listOutlines(NewTypesetter(), "क्ष"), 1)
}

func TestNamesInEveryIndianScriptHaveGlyphs(t *testing.T) {
	names := []string{
		"किरण शर्मा", "₹1,23,456", "முருகன்", "లక్ష్మి", "ಕೃಷ್ಣ", "ശ്രീജ", "সৌমিত্র", "હર્ષ", "ਗੁਰਪ੍ਰੀਤ", "ପ୍ରିୟା", "عمران", "ꯇꯣꯝꯕ", "ᱥᱚᱨᱮᱱ",
	}
	resolver := NewTypesetter().resolver
	resolver.primary = regularFont
	for _, character := range strings.Join(names, "") {
		resolver.SetScript(language.LookupScript(character))
		_, hasGlyph := resolver.ResolveFace(character).NominalGlyph(character)
		assert.True(t, hasGlyph, "character %q", character)
	}
}

func TestLongTextWrapsBetweenWords(t *testing.T) {
	paragraph := NewTypesetter().LayOut("Venkata  Narasimha\nRajuvaripeta", bodyStyle, 90)
	assert.Equal(t, []string{"Venkata Narasimha", "Rajuvaripeta"}, listLineTexts(paragraph))
	assert.InDelta(t, 29, paragraph.Height(), 0.01)
}

func TestWordWiderThanALineIsBroken(t *testing.T) {
	paragraph := NewTypesetter().LayOut(strings.Repeat("W", 40), bodyStyle, 100)
	assert.Greater(t, len(paragraph.lines), 1)
	assert.LessOrEqual(t, paragraph.Width(), 100.0)
}

func TestEmptyTextHasNoHeight(t *testing.T) {
	assert.Zero(t, NewTypesetter().LayOut(" ", bodyStyle, 100).Height())
}

func TestEmojiAreDropped(t *testing.T) {
	assert.Equal(t, []string{"Diwali bonus"}, listLineTexts(NewTypesetter().LayOut("Diwali 🎉 bonus", bodyStyle, 200)))
}

func TestDrawnTextIsAlsoInTheTextLayer(t *testing.T) {
	pdf := NewDocument()
	pdf.SetCompression(false)
	pdf.AddPage()
	pdf.DrawParagraph(NewTypesetter().LayOut("कि", bodyStyle, 100), 10, 10)

	var output bytes.Buffer
	require.NoError(t, pdf.Output(&output))
	assert.True(t, bytes.Contains(output.Bytes(), []byte("(\x09\x15\x09\x3f) Tj")), "UTF-16 text operator is missing")
}

func TestAnyTextCanBeDrawn(t *testing.T) {
	typesetter := NewTypesetter()
	pdf := NewDocument()
	pdf.AddPage()
	rapid.Check(t, func(t *rapid.T) {
		pdf.DrawParagraph(typesetter.LayOut(rapid.String().Draw(t, "text"), bodyStyle, 40), 10, 10)
	})
	assert.NoError(t, pdf.Output(io.Discard))
}
