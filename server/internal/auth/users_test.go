package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNormalizeEmailRefusesInvalidAndQuotedAddresses(t *testing.T) {
	for _, text := range []string{
		"", "admin", "m\xfcller@example.test", "a@example.test, b@example.test",
		`"a@other.test"@example.test`, strings.Repeat("a", 250) + "@example.test",
	} {
		_, isValid := NormalizeEmail(text)

		assert.False(t, isValid, text)
	}
}

func TestNormalizeDisplayNameJoinsLines(t *testing.T) {
	displayName, isValid := NormalizeDisplayName(" Night\r\n Shift ")

	assert.True(t, isValid)
	assert.Equal(t, "Night Shift", displayName)
}
