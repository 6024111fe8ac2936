package contact

import (
	"bytes"
	"cmp"
	"encoding/hex"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/encoding/htmlindex"

	"ttc/internal/platform/fault"
	"ttc/internal/platform/sheet"
	"ttc/internal/platform/text"
)

// The libraries for vCard lose the names and numbers of version 2.1, which Android still writes.

var (
	unfinishedCard = fault.DefineField("unfinished_card")
	cardStart      = regexp.MustCompile(`(?im)^[ \t]*BEGIN: ?VCARD[ \t]*$`)
	byteOrderMark  = []byte("\uFEFF")
)

func isVCard(content []byte) bool {
	start := bytes.TrimSpace(content)
	return cardStart.Match(start[:min(len(start), 512)])
}

// property is one line of a card, unfolded. Its name has no group, and is in upper case like its parameters.
type property struct {
	line             int
	name, parameters string
	value            []byte
}

type card struct {
	person
	fullName, nameParts, nickname string
	// isOld is version 2.1, in which a backslash escapes only a semicolon and folding keeps its space.
	isOld bool
}

func parseCards(content []byte) (parsed, error) {
	var list parsed
	var open *card
	// depth counts the cards inside this one, such as an assistant's.
	lines, depth, follows := cardLines{rest: content}, 0, ""
	for len(lines.rest) > 0 {
		p := lines.next(open != nil && open.isOld)
		isMarker := bytes.EqualFold(bytes.TrimSpace(p.value), []byte("VCARD"))
		switch {
		case p.name == "BEGIN" && isMarker && open == nil:
			if len(list.entries) == sheet.MaxRows {
				return parsed{}, sheet.ErrTooManyRows
			}
			open = &card{person: person{line: p.line}}
		case p.name == "BEGIN" && isMarker && follows == "AGENT":
			depth++
		case p.name == "BEGIN" && isMarker:
			return parsed{}, sheet.AtLine(unfinishedCard, open.line)
		case open == nil:
			if p.name == "END" && isMarker {
				return parsed{}, sheet.AtLine(unfinishedCard, p.line)
			}
		case p.name == "END" && isMarker && depth > 0:
			depth--
		case p.name == "END" && isMarker:
			open.name = cmp.Or(open.fullName, open.nameParts, open.nickname)
			list.entries, open = append(list.entries, open.entry()), nil
		case depth == 0:
			open.take(p)
		}
		follows = cmp.Or(p.name, follows)
	}
	if open != nil {
		return parsed{}, sheet.AtLine(unfinishedCard, open.line)
	}
	return list, nil
}

func (c *card) take(p property) {
	add := func(values *[]string, value string) {
		if len(*values) < maxValues {
			*values = append(*values, value)
		}
	}
	switch p.name {
	case "VERSION":
		c.isOld = p.text(false) == "2.1"
	case "FN":
		c.fullName = cmp.Or(c.fullName, p.text(c.isOld))
	case "NICKNAME":
		c.nickname = cmp.Or(c.nickname, p.text(c.isOld))
	case "N":
		part := p.parts(c.isOld) // family, given, middle, prefix, suffix
		c.nameParts = cmp.Or(c.nameParts, oneLine(strings.Join([]string{part[3], part[1], part[2], part[0], part[4]}, " ")))
	case "ORG":
		c.company = cmp.Or(c.company, p.parts(c.isOld)[0])
	case "TEL":
		phone := p.text(c.isOld)
		if len(phone) > 4 && strings.EqualFold(phone[:4], "tel:") {
			phone = phone[4:]
		}
		if strings.Contains(p.parameters, "FAX") {
			add(&c.faxes, phone)
		} else {
			add(&c.phones, phone)
		}
	case "EMAIL":
		add(&c.emails, p.text(c.isOld))
	case "NOTE":
		add(&c.notes, p.text(c.isOld))
	}
}

type cardLines struct {
	rest []byte
	line int
}

func (l *cardLines) physical() (line []byte) {
	line, l.rest, _ = bytes.Cut(l.rest, []byte("\n"))
	l.line++
	return line
}

// next gives a property without a name for a line that is none, such as an empty one or a piece of a photo.
func (l *cardLines) next(isOld bool) property {
	// Files that were joined end to end keep a byte order mark each.
	whole := slices.Clip(bytes.TrimPrefix(l.physical(), byteOrderMark))
	p := property{line: l.line}
	head, _, _ := cutHead(whole)
	isQuoted := bytes.Contains(bytes.ToUpper(head), []byte("QUOTED-PRINTABLE"))
	for len(whole) > 0 && len(l.rest) > 0 {
		if isQuoted {
			whole = bytes.TrimRight(whole, " \t")
		}
		if isQuoted && bytes.HasSuffix(whole, []byte("=")) && !bytes.HasPrefix(l.rest, []byte("END:VCARD")) {
			whole = append(whole[:len(whole)-1], l.physical()...)
			continue
		}
		if l.rest[0] != ' ' && l.rest[0] != '\t' {
			break
		}
		folded := l.physical()
		if !isOld {
			folded = folded[1:]
		}
		whole = append(whole, folded...)
	}
	head, value, found := cutHead(whole)
	if found {
		name, parameters, _ := strings.Cut(string(bytes.ToUpper(bytes.TrimSpace(head))), ";")
		p.name, p.parameters, p.value = name[strings.LastIndexByte(name, '.')+1:], parameters, value
	}
	return p
}

// cutHead cuts at the first colon outside quotation marks.
func cutHead(line []byte) (head, value []byte, found bool) {
	isQuoted := false
	for i, b := range line {
		if b == '"' {
			isQuoted = !isQuoted
		} else if b == ':' && !isQuoted {
			return line[:i], line[i+1:], true
		}
	}
	return line, nil, false
}

var (
	unescapeOld = strings.NewReplacer(`\;`, ";")
	unescape    = strings.NewReplacer(`\\`, `\`, `\n`, "\n", `\N`, "\n", `\,`, ",", `\;`, ";", `\:`, ":", `\"`, `"`)
	plainLines  = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\x00", "")
)

func (p property) text(isOld bool) string { return p.decode(p.value, isOld) }

// parts gives the first components of a structured value.
func (p property) parts(isOld bool) (parts [5]string) {
	start, count := 0, 0
	for i := 0; i <= len(p.value) && count < len(parts); i++ {
		switch {
		case i == len(p.value) || p.value[i] == ';':
			parts[count] = p.decode(p.value[start:i], isOld)
			start, count = i+1, count+1
		case p.value[i] == '\\' && i+1 < len(p.value):
			i++
		}
	}
	return parts
}

func (p property) decode(value []byte, isOld bool) string {
	if strings.Contains(p.parameters, "QUOTED-PRINTABLE") {
		value = unquote(value)
	}
	// A file that was saved again is in its new character set, whatever its cards still say.
	decoded := sheet.Decode(string(value))
	if _, after, isNamed := strings.Cut(p.parameters, "CHARSET="); isNamed && decoded != string(value) {
		name, _, _ := strings.Cut(after, ";")
		if charset, err := htmlindex.Get(strings.Trim(name, `"`)); err == nil && name != "UTF-8" {
			decoded, _ = charset.NewDecoder().String(string(value)) // what it cannot read becomes U+FFFD
		}
	}
	escapes := unescape
	if isOld {
		escapes = unescapeOld
	}
	return text.Tidy(plainLines.Replace(escapes.Replace(decoded)))
}

// unquote decodes quoted-printable. The standard reader refuses the long lines that joining makes.
func unquote(value []byte) []byte {
	value = bytes.TrimSuffix(bytes.TrimRight(value, " \t"), []byte("="))
	plain := make([]byte, 0, len(value))
	for i := 0; i < len(value); i++ {
		if value[i] == '=' && i+2 < len(value) {
			if decoded, err := hex.AppendDecode(plain, value[i+1:i+3]); err == nil {
				plain, i = decoded, i+2
				continue
			}
		}
		plain = append(plain, value[i])
	}
	return plain
}
