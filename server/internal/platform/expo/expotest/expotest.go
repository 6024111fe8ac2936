// Package expotest stands in for Expo's push service. It is written from the service's documentation and from the
// types of expo-server-sdk, and shares no code with the client.
package expotest

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
)

type object = map[string]any

// Message is what reached a phone.
type Message struct {
	To         string            `json:"to"`
	Title      string            `json:"title"`
	Body       string            `json:"body"`
	Data       map[string]string `json:"data"`
	TTL        int               `json:"ttl"`
	ChannelID  string            `json:"channelId"`
	CollapseID string            `json:"collapseId"`
	Tag        string            `json:"tag"`
}

// State is what a test arranges and reads.
type State struct {
	// AccessToken turns on enhanced push security.
	AccessToken string
	// Outage is the status with which every request fails.
	Outage int
	// TicketErrors and ReceiptErrors are by token.
	TicketErrors, ReceiptErrors map[string]string
	// Foreign tokens belong to another Expo project.
	Foreign      []string
	HoldReceipts bool

	Delivered []Message
	// Requests lists each operation with the status of its answer.
	Requests []Request
}

// Request is one call to the service.
type Request struct {
	Operation     string
	Items, Status int
}

// Service is the stand-in. GET /delivered, which the real one lacks, lists what reached the phones.
type Service struct {
	mutex    sync.Mutex
	state    State
	receipts map[string]object
	accepted []time.Time
}

// New makes a Service that accepts every token.
func New() *Service {
	return &Service{receipts: map[string]object{}, state: State{TicketErrors: map[string]string{}, ReceiptErrors: map[string]string{}}}
}

// With gives fn the state.
func (s *Service) With(fn func(*State)) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	fn(&s.state)
}

func (s *Service) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	operation := strings.TrimPrefix(r.URL.Path, "/--/api/v2/push/")
	var messages []json.RawMessage
	var asked struct{ IDs []string }
	status, reply := refuse(http.StatusBadRequest, "VALIDATION_ERROR", nil)
	switch {
	case operation == "/delivered":
		status, reply = http.StatusOK, object{"data": s.state.Delivered}
	case s.state.Outage == http.StatusTooManyRequests:
		status, reply = refuse(s.state.Outage, "TOO_MANY_REQUESTS", nil)
	case s.state.Outage != 0:
		status, reply = s.state.Outage, nil // a gateway's answer, which is not JSON
	case s.state.AccessToken != "" && r.Header.Get("Authorization") != "Bearer "+s.state.AccessToken:
		status, reply = refuse(http.StatusUnauthorized, "UNAUTHORIZED", nil)
	case r.Method != http.MethodPost || r.Header.Get("Content-Type") != "application/json":
	case operation == "send" && json.NewDecoder(r.Body).Decode(&messages) == nil && len(messages) > 0:
		status, reply = s.send(messages)
	case operation == "getReceipts" && json.NewDecoder(r.Body).Decode(&asked) == nil:
		status, reply = s.getReceipts(asked.IDs)
	}
	s.state.Requests = append(s.state.Requests, Request{operation, len(messages) + len(asked.IDs), status})
	w.WriteHeader(status)
	if reply != nil {
		_ = json.NewEncoder(w).Encode(reply)
	}
}

func refuse(status int, code string, details any) (int, object) {
	return status, object{"errors": []object{{"code": code, "message": "The request failed.", "details": details}}}
}

func problem(code, token string) object {
	return object{"status": "error", "message": token + " was not reached", "details": object{"error": code, "expoPushToken": token}}
}

func (s *Service) send(raw []json.RawMessage) (int, object) {
	if len(raw) > 100 {
		return refuse(http.StatusBadRequest, "PUSH_TOO_MANY_NOTIFICATIONS", nil)
	}
	messages, projects := make([]Message, len(raw)), map[string][]string{}
	for i := range raw {
		if json.Unmarshal(raw[i], &messages[i]) != nil || messages[i].To == "" {
			return refuse(http.StatusBadRequest, "VALIDATION_ERROR", nil)
		}
		project := "@team/app"
		if slices.Contains(s.state.Foreign, messages[i].To) {
			project = "@stranger/app"
		}
		projects[project] = append(projects[project], messages[i].To)
	}
	if len(projects) > 1 {
		return refuse(http.StatusBadRequest, "PUSH_TOO_MANY_EXPERIENCE_IDS", projects)
	}
	s.accepted = slices.DeleteFunc(s.accepted, func(at time.Time) bool { return time.Since(at) > time.Second })
	if len(s.accepted)+len(messages) > 600 {
		return refuse(http.StatusTooManyRequests, "TOO_MANY_REQUESTS", nil)
	}
	var tickets []object
	for i, message := range messages {
		s.accepted = append(s.accepted, time.Now())
		tickets = append(tickets, s.deliver(message, len(raw[i])))
	}
	return http.StatusOK, object{"data": tickets}
}

func (s *Service) deliver(message Message, size int) (ticket object) {
	if code := s.state.TicketErrors[message.To]; code != "" {
		return problem(code, message.To)
	}
	id := uuid.NewString()
	switch code := s.state.ReceiptErrors[message.To]; {
	case size > 4096:
		s.receipts[id] = problem("MessageTooBig", message.To)
	case code != "":
		s.receipts[id] = problem(code, message.To)
	default:
		s.receipts[id] = object{"status": "ok"}
		s.state.Delivered = append(s.state.Delivered, message)
	}
	return object{"status": "ok", "id": id}
}

func (s *Service) getReceipts(ids []string) (int, object) {
	if len(ids) > 1000 {
		return refuse(http.StatusBadRequest, "PUSH_TOO_MANY_RECEIPTS", nil)
	}
	ready := maps.Clone(s.receipts)
	maps.DeleteFunc(ready, func(id string, _ object) bool { return s.state.HoldReceipts || !slices.Contains(ids, id) })
	return http.StatusOK, object{"data": ready}
}
