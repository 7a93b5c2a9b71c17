package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestHashIsSaltedArgon2id(t *testing.T) {
	firstHash, err := hashPassword(t.Context(), "correct horse battery")
	require.NoError(t, err)
	secondHash, err := hashPassword(t.Context(), "correct horse battery")
	require.NoError(t, err)

	assert.Regexp(t, `^\$argon2id\$v=19\$m=19456,t=2,p=1\$[^$]+\$[^$]{43}$`, firstHash)
	assert.NotEqual(t, firstHash, secondHash)
}

func TestVerifyUsesTheParametersOfTheStoredHash(t *testing.T) {
	storedHash, err := deriveHash(t.Context(), "password", []byte("somesalt"), hashParameters{memoryKiB: 64, iterationCount: 3, threadCount: 2})
	require.NoError(t, err)

	isCorrect, err := verifyPassword(t.Context(), "password", storedHash)

	require.NoError(t, err)
	assert.True(t, isCorrect)
}

func TestVerifyAcceptsDecomposedAccent(t *testing.T) {
	storedHash, err := hashPassword(t.Context(), "Pr\u00fcfbericht 2027")
	require.NoError(t, err)

	isCorrect, err := verifyPassword(t.Context(), "Pru\u0308fbericht 2027", storedHash)

	require.NoError(t, err)
	assert.True(t, isCorrect)
}

func TestAccountWithoutPasswordRefusesEmptyPassword(t *testing.T) {
	isCorrect, err := verifyPassword(t.Context(), "", "")

	require.NoError(t, err)
	assert.False(t, isCorrect)
}
