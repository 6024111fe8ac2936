package vault

import (
	"encoding/base32"
	"errors"
	"regexp"
	"strings"

	"ttc/internal/platform/keys"
	"ttc/internal/platform/text"
)

const keyBytes = 20

var (
	// Crockford's alphabet has no I, L or O, so whoever copies a 1 or a 0 as one of them is still understood.
	alphabet   = base32.NewEncoding("0123456789ABCDEFGHJKMNPQRSTVWXYZ")
	lookAlikes = strings.NewReplacer("I", "1", "L", "1", "O", "0")
	groups     = regexp.MustCompile(`.{4}`)
)

// RecoveryKey opens one team's backups. It is short enough to write down.
type RecoveryKey string

// KeyOf derives the recovery key from a server's secret, which it does not reveal.
func KeyOf(secret keys.Key) RecoveryKey { return spell(secret.For("recovery key")[:keyBytes]) }

// ParseKey reads a recovery key as it was typed.
func ParseKey(typed string) (RecoveryKey, error) {
	raw, err := alphabet.DecodeString(lookAlikes.Replace(text.CanonicalCode(typed)))
	if err != nil || len(raw) != keyBytes {
		return "", errors.New("a recovery key is 8 groups of 4 letters and digits")
	}
	return spell(raw), nil
}

func spell(raw []byte) RecoveryKey {
	return RecoveryKey(strings.Join(groups.FindAllString(alphabet.EncodeToString(raw), -1), "-"))
}
