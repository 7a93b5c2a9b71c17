package auth

import (
	"context"
	"crypto/rand"
	"crypto/subtle"
	"encoding/base64"
	"fmt"
	"runtime"
	"strings"

	"golang.org/x/crypto/argon2"
	"golang.org/x/sync/semaphore"
	"golang.org/x/text/unicode/norm"
)

const (
	hashPrefixFormat    = "$argon2id$v=19$m=%d,t=%d,p=%d$"
	hashLength          = 32
	maxConcurrentHashes = 2
)

type hashParameters struct {
	memoryKiB      uint32
	iterationCount uint32
	threadCount    uint8
}

// currentHashParameters is OWASP's recommendation for Argon2id. Each stored hash names its own parameters.
var currentHashParameters = hashParameters{memoryKiB: 19456, iterationCount: 2, threadCount: 1}

// hashSemaphore bounds the memory that a burst of sign-ins takes in this process.
var hashSemaphore = semaphore.NewWeighted(maxConcurrentHashes)

// hashPassword returns the hash in the PHC string format.
func hashPassword(ctx context.Context, password string) (string, error) {
	return deriveHash(ctx, password, []byte(rand.Text()), currentHashParameters)
}

// verifyPassword does the same work for an empty storedHash, so its duration does not reveal an unknown address.
func verifyPassword(ctx context.Context, password, storedHash string) (bool, error) {
	if storedHash == "" {
		_, err := hashPassword(ctx, password)
		return false, err
	}
	var parameters hashParameters
	var saltAndKey string
	_, err := fmt.Sscanf(storedHash, hashPrefixFormat+"%s",
		&parameters.memoryKiB, &parameters.iterationCount, &parameters.threadCount, &saltAndKey)
	if err != nil {
		return false, fmt.Errorf("parse password hash: %w", err)
	}
	encodedSalt, _, _ := strings.Cut(saltAndKey, "$")
	salt, err := base64.RawStdEncoding.DecodeString(encodedSalt)
	if err != nil {
		return false, fmt.Errorf("decode password salt: %w", err)
	}
	derivedHash, err := deriveHash(ctx, password, salt, parameters)
	if err != nil {
		return false, err
	}
	return subtle.ConstantTimeCompare([]byte(derivedHash), []byte(storedHash)) == 1, nil
}

func deriveHash(ctx context.Context, password string, salt []byte, parameters hashParameters) (string, error) {
	if err := hashSemaphore.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer hashSemaphore.Release(1)
	// Keyboards differ in whether they send an accented letter composed or decomposed.
	key := argon2.IDKey([]byte(norm.NFC.String(password)), salt,
		parameters.iterationCount, parameters.memoryKiB, parameters.threadCount, hashLength)
	// Frees Argon2's work area before the next hash allocates one, which halves the peak memory.
	runtime.GC()
	prefix := fmt.Sprintf(hashPrefixFormat, parameters.memoryKiB, parameters.iterationCount, parameters.threadCount)
	return prefix + base64.RawStdEncoding.EncodeToString(salt) + "$" + base64.RawStdEncoding.EncodeToString(key), nil
}
