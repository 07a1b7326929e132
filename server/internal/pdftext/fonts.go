package pdftext

import (
	"bytes"
	"embed"
	"fmt"
	"sync"

	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/language"
)

//go:embed fonts/*.ttf
var fontFiles embed.FS

// embeddedFont is parsed on first use, so a server that prints no Tamil never loads that font.
type embeddedFont struct {
	fileName string
	once     sync.Once
	parsed   *font.Font
}

// Mukta covers Latin, Devanagari and the rupee sign.
var (
	regularFont = &embeddedFont{fileName: "Mukta-Regular.ttf"}
	boldFont    = &embeddedFont{fileName: "Mukta-Bold.ttf"}
)

// fallbackFonts covers the other scripts of India's scheduled languages, in one weight.
var fallbackFonts = map[language.Script]*embeddedFont{
	language.Arabic:       {fileName: "NotoSansArabic-Regular.ttf"},
	language.Bengali:      {fileName: "NotoSansBengali-Regular.ttf"},
	language.Gujarati:     {fileName: "NotoSansGujarati-Regular.ttf"},
	language.Gurmukhi:     {fileName: "NotoSansGurmukhi-Regular.ttf"},
	language.Kannada:      {fileName: "NotoSansKannada-Regular.ttf"},
	language.Malayalam:    {fileName: "NotoSansMalayalam-Regular.ttf"},
	language.Meetei_Mayek: {fileName: "NotoSansMeeteiMayek-Regular.ttf"},
	language.Ol_Chiki:     {fileName: "NotoSansOlChiki-Regular.ttf"},
	language.Oriya:        {fileName: "NotoSansOriya-Regular.ttf"},
	language.Tamil:        {fileName: "NotoSansTamil-Regular.ttf"},
	language.Telugu:       {fileName: "NotoSansTelugu-Regular.ttf"},
}

// mustRead returns a copy of the font file. It panics if the binary was built without the file.
func (f *embeddedFont) mustRead() []byte {
	content, err := fontFiles.ReadFile("fonts/" + f.fileName)
	if err != nil {
		panic(err)
	}
	return content
}

// mustLoad returns the parsed font, which is safe for concurrent use.
func (f *embeddedFont) mustLoad() *font.Font {
	f.once.Do(func() {
		face, err := font.ParseTTF(bytes.NewReader(f.mustRead()))
		if err != nil {
			panic(fmt.Errorf("parse font %s: %w", f.fileName, err))
		}
		f.parsed = face.Font
	})
	return f.parsed
}

// faceResolver implements shaping.FontmapScript. Faces are not safe for concurrent use.
type faceResolver struct {
	faces   map[*embeddedFont]*font.Face
	primary *embeddedFont
	script  language.Script
}

func (r *faceResolver) SetScript(script language.Script) { r.script = script }

func (r *faceResolver) ResolveFace(character rune) *font.Face {
	if fallback, hasFallback := fallbackFonts[r.script]; hasFallback {
		face := r.getFace(fallback)
		if _, hasGlyph := face.NominalGlyph(character); hasGlyph {
			return face
		}
	}
	return r.getFace(r.primary)
}

func (r *faceResolver) getFace(source *embeddedFont) *font.Face {
	if r.faces[source] == nil {
		r.faces[source] = font.NewFace(source.mustLoad())
	}
	return r.faces[source]
}
