// Package keys derives a separate signing key for each use from the server's one secret.
package keys

import (
	"crypto/hmac"
	"crypto/sha256"
)

// Key signs messages.
type Key []byte

// For derives the key of one use, so that a signature made for it is worthless for any other.
func (k Key) For(use string) Key { return k.Sign([]byte(use)) }

// Sign is HMAC-SHA-256.
func (k Key) Sign(message []byte) []byte {
	mac := hmac.New(sha256.New, k)
	mac.Write(message)
	return mac.Sum(nil)
}
