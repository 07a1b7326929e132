package encryption

import "strings"

const (
	// maskCharacter is in no valid identifier, so a masked value cannot pass for a real one.
	maskCharacter         = "•"
	visibleCharacterCount = 4
)

// Mask hides all but the last four characters of an ASCII identifier.
func Mask(identifier string) string {
	hiddenCount := max(len(identifier)-visibleCharacterCount, 0)
	return strings.Repeat(maskCharacter, hiddenCount) + identifier[hiddenCount:]
}

// IsMasked reports whether text came from Mask.
func IsMasked(text string) bool { return strings.Contains(text, maskCharacter) }
