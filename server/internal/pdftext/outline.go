package pdftext

import (
	"fmt"
	"strings"

	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/font/opentype"
)

type glyphKey struct {
	face *font.Face
	id   font.GID
}

// getOutline returns a glyph as PDF path operators in font units, or "" for a blank glyph.
// Every use of a glyph is thus the same bytes, whatever its size and position.
func (t *Typesetter) getOutline(face *font.Face, id font.GID) string {
	key := glyphKey{face, id}
	path, isCached := t.outlines[key]
	if !isCached {
		outline, _ := face.GlyphDataOutline(id)
		path = formatPath(outline.Segments)
		t.outlines[key] = path
	}
	return path
}

func formatPath(segments []opentype.Segment) string {
	var path strings.Builder
	writeOperator := func(operator string, points ...opentype.SegmentPoint) {
		for _, point := range points {
			fmt.Fprintf(&path, "%.0f %.0f ", point.X, point.Y)
		}
		path.WriteString(operator + " ")
	}

	var current opentype.SegmentPoint
	for _, segment := range segments {
		points := segment.ArgsSlice()
		switch segment.Op {
		case opentype.SegmentOpMoveTo:
			writeOperator("m", points...)
		case opentype.SegmentOpLineTo:
			writeOperator("l", points...)
		case opentype.SegmentOpQuadTo:
			control, end := points[0], points[1]
			writeOperator("c", calculateCubicControl(current, control), calculateCubicControl(end, control), end)
		case opentype.SegmentOpCubeTo:
			writeOperator("c", points...)
		}
		current = points[len(points)-1]
	}
	return path.String()
}

// calculateCubicControl converts a quadratic control point, since PDF has only cubic curves.
func calculateCubicControl(endpoint, control opentype.SegmentPoint) opentype.SegmentPoint {
	return opentype.SegmentPoint{X: (endpoint.X + 2*control.X) / 3, Y: (endpoint.Y + 2*control.Y) / 3}
}
