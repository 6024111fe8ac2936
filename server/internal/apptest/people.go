package apptest

import (
	"fmt"
	"maps"
	"sync/atomic"

	"ttc/internal/feature/auth"
)

// Password is everyone's password.
const Password = "velvet otter quartz"

var people atomic.Int64

// Anonymous is not signed in.
func (e *Env) Anonymous() *Client { return &Client{env: e} }

// WithToken sends this access token and never refreshes it.
func (e *Env) WithToken(accessToken string) *Client {
	return &Client{env: e, tokens: auth.Tokens{AccessToken: accessToken}}
}

// Owner is the team's one owner. The team's zone is Europe/Paris.
func (e *Env) Owner() *Client { return e.owner() }

// SignUpBody is a valid sign-up of a new English-speaking person, with any changes applied.
func SignUpBody(changes ...JSON) JSON {
	n := people.Add(1)
	body := JSON{
		"email": fmt.Sprintf("person%d@team.example", n), "password": Password,
		"displayName": fmt.Sprintf("Person %d", n), "language": "en", "acceptRules": true,
	}
	for _, change := range changes {
		maps.Copy(body, change)
	}
	return body
}

// SetUpBody is a valid set-up, with any changes applied.
func (e *Env) SetUpBody(changes ...JSON) JSON {
	team := JSON{"token": e.Auth.SetUpToken(), "teamName": "Test Team", "timeZone": "Europe/Paris"}
	return SignUpBody(append([]JSON{team}, changes...)...)
}

func (e *Env) setUp() *Client { return e.enrol("/auth/setup", e.SetUpBody()) }

func (e *Env) enrol(path string, body JSON) *Client {
	e.t.Helper()
	tokens := As[auth.Tokens](e.Anonymous().Post(path, body))
	return &Client{ID: tokens.ProfileID, Email: body["email"].(string), Name: body["displayName"].(string), env: e, tokens: tokens}
}

// Pending signs up a new person. changes replace fields of the sign-up.
func (e *Env) Pending(changes ...JSON) *Client {
	e.t.Helper()
	return e.enrol("/auth/signup", SignUpBody(changes...))
}

// Member is a new approved member. Their approval is their one notification.
func (e *Env) Member(changes ...JSON) *Client {
	e.t.Helper()
	owner, person := e.Owner(), e.Pending(changes...)
	owner.Post("/staff/members/"+person.ID.String()+"/approve", nil).OK()
	return person
}

// Staff is a new member of staff who is not the owner.
func (e *Env) Staff(changes ...JSON) *Client {
	e.t.Helper()
	person := e.Member(changes...)
	e.Owner().Put("/staff/members/"+person.ID.String()+"/role", JSON{"role": "staff"}).OK()
	return person
}

// Rejected is a new person whom staff turned down.
func (e *Env) Rejected() *Client {
	e.t.Helper()
	owner, person := e.Owner(), e.Pending()
	owner.Post("/staff/members/"+person.ID.String()+"/reject", JSON{"reason": "We don't know you"}).OK()
	return person
}

// Suspended is a new member who has been suspended.
func (e *Env) Suspended() *Client {
	e.t.Helper()
	person := e.Member()
	e.Suspend(person)
	return person
}

// Suspend suspends a person with the reason "Spam".
func (e *Env) Suspend(person *Client) {
	e.t.Helper()
	e.Exec("UPDATE profiles SET status = 'suspended', status_reason = 'Spam' WHERE id = $1", person.ID)
}

// Recruit is a new approved member who signed up with the sponsor's code.
func (e *Env) Recruit(sponsor *Client, changes ...JSON) *Client {
	e.t.Helper()
	code := Scalar[string](e, "SELECT sponsor_code FROM profiles WHERE id = $1", sponsor.ID)
	return e.Member(append(changes, JSON{"sponsorCode": code})...)
}
