package apptest

import (
	"maps"

	"github.com/google/uuid"

	"ttc/internal/feature/access"
	"ttc/internal/feature/chat"
	"ttc/internal/feature/home"
	"ttc/internal/platform/page"
)

// Items reads the first page of a list.
func Items[T any](c *Client, path string) []T { return As[page.Page[T]](c.Get(path)).Items }

// Badges reads the person's badges.
func (c *Client) Badges() home.Badges { return As[home.Badges](c.Get("/badges")) }

// ConversationWith gives the path of the conversation with a peer.
func (c *Client) ConversationWith(peer *Client) string {
	return "/conversations/" + As[chat.Conversation](c.Post("/conversations", JSON{"memberId": peer.ID})).ID.String()
}

// Say sends a message.
func (c *Client) Say(conversation, text string) chat.Message {
	return As[chat.Message](c.Post(conversation+"/messages", JSON{"id": uuid.New(), "text": text}))
}

// Block blocks another member.
func (c *Client) Block(other *Client) { c.Put("/blocks/"+other.ID.String(), nil).OK() }

// Report reports an item as spam.
func (c *Client) Report(kind access.Kind, id uuid.UUID) *Response {
	return c.Post("/reports", JSON{"targetType": kind, "targetId": id, "reason": "spam", "details": "Seen by " + c.Name})
}

// Decide takes a moderator's action, with the reason "Rule 2". changes replace fields of the request.
func (c *Client) Decide(action string, kind access.Kind, id uuid.UUID, changes ...JSON) *Response {
	body := JSON{"id": uuid.New(), "action": action, "targetType": kind, "targetId": id, "reason": "Rule 2"}
	for _, change := range changes {
		maps.Copy(body, change)
	}
	return c.Post("/staff/decisions", body)
}
