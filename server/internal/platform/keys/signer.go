package keys

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"hash"
	"sync"
)

// Signer signs many short messages, such as the links of a list. Setting up the key each time would cost more than signing.
type Signer struct{ pens sync.Pool }

type pen struct {
	mac     hash.Hash
	scratch []byte
}

// Signer prepares the key.
func (k Key) Signer() *Signer {
	return &Signer{sync.Pool{New: func() any { return &pen{mac: hmac.New(sha256.New, k)} }}}
}

// Sign gives the signature of some words, fit for a URL. Only the last may hold a space.
func (s *Signer) Sign(words ...string) string {
	p := s.pens.Get().(*pen)
	defer s.pens.Put(p)
	p.scratch = p.scratch[:0]
	for _, word := range words {
		p.scratch = append(append(p.scratch, ' '), word...)
	}
	p.mac.Reset()
	p.mac.Write(p.scratch)
	return base64.RawURLEncoding.EncodeToString(p.mac.Sum(p.scratch[:0]))
}
