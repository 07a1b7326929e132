package textinput_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/internal/textinput"
)

func TestCleanTextKeepsLinesAndDropsControlCharacters(t *testing.T) {
	assert.Equal(t, "पहली\n\n\tदूसरी", textinput.CleanText(" पहली\r\n\r\n\tदूसरी\x00\n"))
}
