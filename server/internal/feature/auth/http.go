package auth

import (
	"context"
	"net/http"
	"strings"

	"ttc/internal/platform/api"
	"ttc/internal/platform/fault"
)

const cookieName = "ttc_refresh"

// RefreshInput holds a refresh token, or says that it is in the cookie.
type RefreshInput struct {
	RefreshToken string `json:"refreshToken,omitzero" maxLength:"200"`
	UseCookie    bool   `json:"useCookie,omitzero"`
}

// SignOutInput names the sign-in to end, as RefreshInput does.
type SignOutInput RefreshInput

// Sponsor is the holder of a sponsor code.
type Sponsor struct {
	DisplayName string `json:"displayName"`
}

type byCode struct {
	Code string `path:"code" maxLength:"40"`
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "setUp", Route: "POST /auth/setup", Access: api.Public, Summary: "Create the team and its owner"},
		func(ctx context.Context, _ api.Caller, in *api.Body[SetUpInput]) (Tokens, error) {
			return s.deliver(ctx, in.Body.UseCookie, func() (Tokens, error) { return s.SetUp(ctx, api.Address(ctx), in.Body) })
		})
	api.Handle(r, api.Op{ID: "signUp", Route: "POST /auth/signup", Access: api.Public, Summary: "Ask to join the team"},
		func(ctx context.Context, _ api.Caller, in *api.Body[SignUpInput]) (Tokens, error) {
			return s.deliver(ctx, in.Body.UseCookie, func() (Tokens, error) { return s.SignUp(ctx, api.Address(ctx), in.Body) })
		})
	api.Handle(r, api.Op{ID: "signIn", Route: "POST /auth/signin", Access: api.Public, Summary: "Sign in"},
		func(ctx context.Context, _ api.Caller, in *api.Body[SignInInput]) (Tokens, error) {
			return s.deliver(ctx, in.Body.UseCookie, func() (Tokens, error) { return s.SignIn(ctx, api.Address(ctx), in.Body) })
		})
	api.Handle(r, api.Op{ID: "refresh", Route: "POST /auth/refresh", Access: api.Public, Summary: "Trade a refresh token for new tokens"},
		func(ctx context.Context, _ api.Caller, in *api.Body[RefreshInput]) (Tokens, error) {
			return s.deliver(ctx, in.Body.UseCookie, func() (Tokens, error) { return s.refresh(ctx, in.Body.token(ctx)) })
		})
	api.HandleEmpty(r, api.Op{ID: "signOut", Route: "POST /auth/signout", Access: api.Public, Summary: "End this device's sign-in"},
		func(ctx context.Context, _ api.Caller, in *api.Body[SignOutInput]) error {
			_, err := s.deliver(ctx, in.Body.UseCookie, func() (Tokens, error) {
				return Tokens{}, s.signOut(ctx, RefreshInput(in.Body).token(ctx))
			})
			return err
		})
	api.Handle(r, api.Op{ID: "getSponsor", Route: "GET /auth/sponsors/{code}", Access: api.Public, Summary: "Find out whose sponsor code this is"},
		s.getSponsor)
}

func (in RefreshInput) token(ctx context.Context) string {
	if !in.UseCookie {
		return in.RefreshToken
	}
	if cookie, err := api.Request(ctx).Cookie(cookieName); err == nil {
		return cookie.Value
	}
	return ""
}

// deliver moves the refresh token into a browser's cookie, out of reach of scripts. No token clears the cookie.
func (s *Service) deliver(ctx context.Context, useCookie bool, obtain func() (Tokens, error)) (Tokens, error) {
	if !useCookie {
		return obtain()
	}
	if s.origins.Check(api.Request(ctx)) != nil {
		return Tokens{}, fault.Forbidden
	}
	tokens, err := obtain()
	if err != nil {
		return Tokens{}, err
	}
	cookie := &http.Cookie{
		Name: cookieName, Value: tokens.RefreshToken, Path: "/auth", MaxAge: int(idleLifetime.Seconds()),
		HttpOnly: true, SameSite: http.SameSiteStrictMode, Secure: strings.HasPrefix(s.publicURL, "https:"),
	}
	if cookie.Value == "" {
		cookie.MaxAge = -1
	}
	api.SetCookie(ctx, cookie)
	tokens.RefreshToken = ""
	return tokens, nil
}

func (s *Service) getSponsor(ctx context.Context, _ api.Caller, in *byCode) (Sponsor, error) {
	if err := s.throttle.Take(ctx, lookUpsPerAddress, api.Address(ctx)); err != nil {
		return Sponsor{}, err
	}
	_, displayName, err := s.members.FindSponsor(ctx, in.Code)
	return Sponsor{displayName}, err
}
