package app_test

import (
	"encoding/json"
	"flag"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/danielgtaylor/huma/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/platform/api"
)

var (
	fuzzSeed     = flag.Uint64("api.seed", 1, "The seed of the API's fuzz.")
	fuzzRequests = flag.Int("api.requests", 25, "How many requests the API's fuzz sends to each operation.")
)

// Each request is a valid one of the access test, with a few values replaced, so that most get past validation.
func TestNoRequestDrawnFromTheContractCausesAServerError(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	s := scene{env, env.Member()}
	draw := &drawing{Rand: rand.New(rand.NewPCG(*fuzzSeed, 0)), schemas: env.OpenAPI.Components.Schemas}
	draw.learn(fmt.Sprint(s.member.ID, env.Member().ID, env.Pending().ID, env.Suspended().ID, env.Staff().ID, env.Owner().ID))
	calls := callTable{}
	for _, table := range callTables {
		maps.Copy(calls, table)
	}

	sent, accepted := 0, 0
	for _, operation := range operationsOf(env.OpenAPI) {
		if len(operation.Parameters) == 0 && operation.RequestBody == nil {
			continue
		}
		// A request may suspend, block or delete anyone it has heard of, so each operation gets a member of its own.
		s.member = env.Member()
		person := s.member
		if access := operation.Extensions["x-access"]; access == api.Staff || access == api.Owner {
			person = env.Owner()
		}
		valid := calls[operation.OperationID](s)
		for range *fuzzRequests {
			env.Exec("DELETE FROM throttles")
			address, body := draw.address(operation, valid), draw.body(t, operation, valid)
			answer := person.Do(operation.Method, address, body)
			assert.Less(t, answer.Status, 500, "%s %.300s %.1000s", operation.Method, address, body)
			if sent++; answer.Status < 300 {
				accepted++
				draw.learn(string(answer.Body))
			}
		}
	}
	t.Logf("%d of %d requests were accepted", accepted, sent)
	assert.Greater(t, accepted, sent/5, "too few requests reach the handlers")
}

func operationsOf(document *huma.OpenAPI) (all []*huma.Operation) {
	for _, pattern := range slices.Sorted(maps.Keys(document.Paths)) {
		path := document.Paths[pattern]
		all = append(all, path.Get, path.Head, path.Post, path.Put, path.Patch, path.Delete)
	}
	return slices.DeleteFunc(all, func(operation *huma.Operation) bool { return operation == nil })
}

func (d *drawing) address(operation *huma.Operation, valid call) string {
	target := fmt.Sprint(valid.target)
	if strings.HasPrefix(target, "http") {
		return target + pick(d, "", "", url.QueryEscape(d.text(&huma.Schema{})))
	}
	address, query := operation.Path, url.Values{}
	for _, parameter := range operation.Parameters {
		value := fmt.Sprint(d.value(parameter.Schema))
		switch {
		case parameter.In == "path":
			address = strings.Replace(address, "{"+parameter.Name+"}", url.PathEscape(pick(d, target, target, target, value)), 1)
		case parameter.In == "query" && (parameter.Required || d.IntN(3) == 0):
			query.Set(parameter.Name, value)
		}
	}
	return address + "?" + query.Encode()
}

func (d *drawing) body(t *testing.T, operation *huma.Operation, valid call) []byte {
	if encoded, isRaw := valid.body.([]byte); isRaw && json.Valid(encoded) {
		valid.body = json.RawMessage(encoded)
	}
	if file, isFile := valid.body.([]byte); isFile {
		cut := d.IntN(len(file) + 1)
		return slices.Concat(file[:cut], []byte(d.text(&huma.Schema{})), pick(d, file[cut:], nil))
	}
	if operation.RequestBody == nil {
		return nil
	}
	if makeBody, isFresh := valid.body.(func() JSON); isFresh {
		valid.body = makeBody()
	}
	var plain any
	encoded, err := json.Marshal(valid.body)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(encoded, &plain))
	encoded, err = json.Marshal(d.change(plain, operation.RequestBody.Content["application/json"].Schema))
	require.NoError(t, err)
	return encoded
}
