// Package expo is a client of Expo's push service: https://docs.expo.dev/push-notifications/sending-notifications/
package expo

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"
)

// The most that the service takes in one request.
const (
	MaxMessages = 100
	MaxReceipts = 1000
)

// The problems that call for more than a log line.
const (
	DeviceNotRegistered = "DeviceNotRegistered"
	MessageRateExceeded = "MessageRateExceeded"
)

const (
	timeout       = 15 * time.Second
	maxReplyBytes = 4 << 20
)

// Message is one notification for one phone. It may weigh 4,096 bytes.
type Message struct {
	To       string            `json:"to"`
	Title    string            `json:"title,omitzero"`
	Body     string            `json:"body"`
	Data     map[string]string `json:"data"`
	TTL      int               `json:"ttl"`
	Priority string            `json:"priority"`
	Sound    string            `json:"sound"`
	// ChannelID is Android's channel, and ThreadID the group on iOS.
	ChannelID string `json:"channelId"`
	ThreadID  string `json:"threadId,omitzero"`
	// A message replaces the one shown with the same CollapseID on iOS, and with the same Tag on Android.
	CollapseID string `json:"collapseId,omitzero"`
	Tag        string `json:"tag,omitzero"`
}

// Result is a ticket, which answers a message, or a receipt, which later answers a ticket.
type Result struct {
	Status  string `json:"status"`
	ID      string `json:"id"`
	Details struct {
		Error string `json:"error"`
	} `json:"details"`
	// Refused is the failure of the request that held this message.
	Refused error `json:"-"`
}

// Address is where the service is, or empty for none.
type Address string

// Validate is called as the command line is read.
func (a Address) Validate() error {
	parsed, err := url.Parse(string(a))
	if a != "" && (err != nil || parsed.Host == "" || (parsed.Scheme != "https" && parsed.Scheme != "http") || strings.Trim(parsed.Path, "/") != "") {
		return errors.New("write an address without a path, such as https://exp.host")
	}
	return nil
}

// Client calls the service.
type Client struct {
	URL Address
	// AccessToken is needed where the Expo account has turned on enhanced push security.
	AccessToken string
}

// refusal is the answer to a whole request. The service's own sentence is left out, since it quotes tokens.
type refusal struct {
	status  int
	Code    string          `json:"code"`
	Details json.RawMessage `json:"details"`
}

func (r *refusal) Error() string {
	return fmt.Sprintf("the push service answered %d %s", r.status, r.Code)
}

// Send gives a ticket for each message. An error means that the service is away or busy, and took none of them.
func (c Client) Send(ctx context.Context, messages []Message) ([]Result, error) {
	tickets, err := c.send(ctx, messages)
	refused, isRefusal := errors.AsType[*refusal](err)
	if !isRefusal || refused.status == http.StatusTooManyRequests || refused.status >= http.StatusInternalServerError {
		return tickets, err
	}
	tickets = slices.Repeat([]Result{{Refused: err}}, len(messages))
	// One token of another Expo project, as from a test build, has the service refuse everyone's messages.
	var projects map[string][]string
	if refused.Code == "PUSH_TOO_MANY_EXPERIENCE_IDS" && json.Unmarshal(refused.Details, &projects) == nil {
		for _, tokens := range projects {
			c.sendOnly(ctx, tokens, messages, tickets)
		}
	}
	return tickets, nil
}

func (c Client) sendOnly(ctx context.Context, tokens []string, messages []Message, tickets []Result) {
	var places []int
	var some []Message
	for place, message := range messages {
		if slices.Contains(tokens, message.To) {
			places, some = append(places, place), append(some, message)
		}
	}
	answers, err := c.send(ctx, some)
	for i, place := range places {
		if tickets[place].Refused = err; err == nil {
			tickets[place] = answers[i]
		}
	}
}

func (c Client) send(ctx context.Context, messages []Message) ([]Result, error) {
	tickets, err := post[[]Result](ctx, c, "send", messages)
	if err == nil && len(tickets) != len(messages) {
		return nil, fmt.Errorf("the push service gave %d tickets for %d messages", len(tickets), len(messages))
	}
	return tickets, err
}

// Receipts gives those that are ready, by ticket.
func (c Client) Receipts(ctx context.Context, tickets []string) (map[string]Result, error) {
	return post[map[string]Result](ctx, c, "getReceipts", map[string][]string{"ids": tickets})
}

func post[Data any](ctx context.Context, c Client, operation string, body any) (none Data, err error) {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	content, err := json.Marshal(body)
	if err != nil {
		return none, err
	}
	address := strings.TrimSuffix(string(c.URL), "/") + "/--/api/v2/push/" + operation
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, address, bytes.NewReader(content))
	if err != nil {
		return none, err
	}
	request.Header.Set("Accept", "application/json")
	request.Header.Set("Content-Type", "application/json")
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return none, err
	}
	defer response.Body.Close()
	var reply struct {
		Data   Data      `json:"data"`
		Errors []refusal `json:"errors"`
	}
	err = json.NewDecoder(io.LimitReader(response.Body, maxReplyBytes)).Decode(&reply)
	if len(reply.Errors) > 0 {
		return none, &refusal{response.StatusCode, reply.Errors[0].Code, reply.Errors[0].Details}
	}
	if response.StatusCode != http.StatusOK {
		return none, &refusal{status: response.StatusCode}
	}
	return reply.Data, err
}
