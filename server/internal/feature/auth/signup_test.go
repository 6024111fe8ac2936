package auth_test

import (
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/alexedwards/argon2id"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/auth"
	"ttc/internal/feature/member"
	"ttc/internal/feature/settings"
	"ttc/internal/platform/api"
	"ttc/internal/platform/fault"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func signUp(env *apptest.Env, changes JSON) *apptest.Response {
	return env.Anonymous().Post("/auth/signup", apptest.SignUpBody(changes))
}

func me(person *apptest.Client) member.Me { return apptest.As[member.Me](person.Get("/me")) }

func TestSetUpMakesTheOwnerOnce(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	visitor, early := env.Anonymous(), env.Pending()
	assert.Equal(t, settings.Team{TimeZone: "UTC"}, apptest.As[settings.Team](visitor.Get("/team")))

	visitor.Post("/auth/setup", env.SetUpBody(JSON{"token": apptest.New(t).Auth.SetUpToken()})).Fails(403, "bad_setup_link")
	for _, zone := range []string{"Mars/Olympus", "Local"} {
		visitor.Post("/auth/setup", env.SetUpBody(JSON{"timeZone": zone})).Invalid("timeZone", "bad_value")
	}
	answers := apptest.Parallel(4, func(int) *apptest.Response { return visitor.Post("/auth/setup", env.SetUpBody()) })
	slices.SortFunc(answers, func(a, b *apptest.Response) int { return a.Status - b.Status })
	for _, late := range answers[1:] {
		late.Fails(409, "already_set_up")
	}

	owner := me(env.WithToken(apptest.As[auth.Tokens](answers[0]).AccessToken))
	assert.Equal(t, []any{true, "staff", api.Approved}, []any{owner.IsOwner, owner.Role, owner.Status})
	first := me(early)
	assert.Equal(t, []any{false, "member", api.Pending}, []any{first.IsOwner, first.Role, first.Status})
	assert.Equal(t, settings.Team{Ready: true, Name: "Test Team", TimeZone: "Europe/Paris"}, apptest.As[settings.Team](visitor.Get("/team")))
	assert.Equal(t, 2, apptest.Scalar[int](env, "SELECT count(*) FROM accounts"))
}

func TestOwnerWhoSignedUpFirstKeepsTheAccount(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	early := env.Pending()
	env.Anonymous().Post("/auth/setup", env.SetUpBody(JSON{"email": early.Email, "password": "another heron entirely"})).Invalid("email", "email_taken")
	env.Anonymous().Post("/auth/setup", env.SetUpBody(JSON{"email": early.Email})).OK()
	assert.True(t, me(early).IsOwner)
}

func TestSignUpRefusesEachBadField(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	for _, c := range []struct {
		field string
		value any
		code  fault.FieldCode
	}{
		{"email", "zoe", "bad_email"}, {"email", "zoe@home", "bad_email"}, {"email", "Zoé <z@x.fr>", "bad_email"},
		{"email", "a@x.fr, b@x.fr", "bad_email"}, {"email", " ", "required"}, {"email", "z\x00@x.fr", "bad_value"},
		{"displayName", "Z", "too_short"}, {"displayName", strings.Repeat("😀", 61), "too_long"},
		{"displayName", " \u200b ", "required"}, {"displayName", "Zo\x00é", "bad_value"}, {"displayName", 7, "bad_value"},
		{"language", "es", "bad_value"}, {"acceptRules", false, "required"}, {"sponsorCode", "22222222", "unknown_sponsor"},
		{"password", "k7#mQ2vz9", "too_short"}, {"password", strings.Repeat("x", 129), "too_long"},
		{"password", "password123", "password_common"}, {"password", "Motdepasse2027!", "password_common"},
		{"password", "azertyuiop", "password_common"}, {"password", "ichliebedich1", "password_common"},
		{"password", "ti voglio bene", "password_common"}, {"password", "كلمة المرور", "password_common"},
		{"password", "كلمةالمرور123", "password_common"}, {"password", "١٢٣٤٥٦٧٨٩٠", "password_common"},
		{"password", "abcdefghijk", "password_pattern"}, {"password", strings.Repeat("a", 128), "password_pattern"},
		{"password", strings.Repeat("ق", 11), "password_pattern"}, {"password", strings.Repeat("😀", 10), "password_pattern"},
		{"password", "HélèneDupont1", "password_personal"}, {"password", "ln.durand@team.example", "password_personal"},
	} {
		t.Log(c.field, c.value)
		body := apptest.SignUpBody(JSON{"displayName": "Hélène Dupont", "email": "ln.durand@team.example"}, JSON{c.field: c.value})
		env.Anonymous().Post("/auth/signup", body).Invalid(c.field, c.code)
	}
	assert.Zero(t, apptest.Scalar[int](env, "SELECT count(*) FROM accounts"))
}

func TestGoodPasswordsNeedNoComposition(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	longest := "velvet otter quartz " + strings.Repeat("😀", 108)
	for _, password := range []string{"try the demo team", "k7#mQ2vz9p", "قمر أزرق فوق النخيل", " spaced héron out ", longest} {
		person := env.Pending(JSON{"password": password, "displayName": "Demo Owner"})
		signIn(env, person.Email, strings.ReplaceAll(password, "é", "e\u0301")).OK()
		signIn(env, person.Email, strings.TrimSpace(string([]rune(password)[1:]))).Fails(401, "wrong_credentials")
	}
	params, _, _, err := argon2id.DecodeHash(apptest.Scalar[string](env, "SELECT password_hash FROM accounts LIMIT 1"))
	require.NoError(t, err)
	assert.Equal(t, []uint32{19456, 2, 1}, []uint32{params.Memory, params.Iterations, uint32(params.Parallelism)})
}

func TestRepeatedSignUpMakesOnePersonAndOneNotification(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	env.Owner()
	spellings := []string{" Zoe@Team.Example ", "zoe@team.example", "\u200fZOE@TEAM.EXAMPLE"}
	ids := apptest.Parallel(3, func(i int) uuid.UUID {
		return apptest.As[auth.Tokens](signUp(env, JSON{"email": spellings[i]})).ProfileID
	})
	assert.Len(t, slices.Compact(ids), 1)
	assert.Equal(t, 1, apptest.Scalar[int](env, "SELECT count(*) FROM notifications"))
	signUp(env, JSON{"email": "zoe@team.example", "password": "another heron entirely"}).Invalid("email", "email_taken")
}

func TestSponsorCode(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	sponsor := env.Member()
	require.Regexp(t, `^[2-9A-HJKMNP-Z]{8}$`, me(sponsor).SponsorCode)
	env.Exec("UPDATE profiles SET sponsor_code = 'ABCD25XY' WHERE id = $1", sponsor.ID)

	for _, typed := range []string{"ABCD25XY", " abcd-25 xy ", "abcd–٢٥xy"} {
		assert.Equal(t, JSON{"displayName": sponsor.Name}, apptest.As[JSON](env.Anonymous().Get("/auth/sponsors/"+url.PathEscape(typed))))
		recruit := me(env.Pending(JSON{"sponsorCode": typed}))
		assert.Equal(t, &sponsor.ID, recruit.SponsorID)
		assert.Equal(t, sponsor.Name, recruit.SponsorName)
	}
	assert.Nil(t, me(env.Pending(JSON{"sponsorCode": " "})).SponsorID)
	for _, outsider := range []*apptest.Client{env.Pending(), env.Suspended()} {
		code := me(outsider).SponsorCode
		env.Anonymous().Get("/auth/sponsors/"+code).Fails(404, "not_found")
		signUp(env, JSON{"sponsorCode": code}).Invalid("sponsorCode", "unknown_sponsor")
	}
}

func TestOneNetworkHasRoomForAHotelAndStillALimit(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	code := me(env.Owner()).SponsorCode
	arrive := func() []int {
		email := uuid.NewString() + "@team.example"
		return []int{
			env.Anonymous().Get("/auth/sponsors/" + code).Status, signUp(env, JSON{"email": email, "sponsorCode": code}).Status,
			signIn(env, email, "a slip of the thumb").Status,
		}
	}
	assert.Equal(t, []int{200, 200, 401}, arrive())
	env.Exec("UPDATE throttles SET hits = hits * 400") // as if 200 people had each done all that twice
	assert.Equal(t, []int{200, 200, 401}, arrive())
	env.Exec("UPDATE throttles SET hits = hits * 10")
	assert.Equal(t, []int{429, 429, 429}, arrive())
}
