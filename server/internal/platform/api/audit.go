package api

import (
	"context"
	"net/http"
	"strings"

	"ttc/internal/platform/fault"
)

// Auditor stands around every write and download by a member of staff. It calls act to carry that out.
type Auditor func(ctx context.Context, op Op, caller Caller, input any, act func(context.Context) *fault.Error) error

// AuditWith sets the Auditor of all operations, whether they are added before or after.
func (r *Router) AuditWith(auditor Auditor) { r.auditor = auditor }

// Method is the operation's HTTP method.
func (op Op) Method() string {
	method, _, _ := strings.Cut(op.Route, " ")
	return method
}

func (op Op) onlyLooks() bool {
	return op.IsPreview || (op.Method() == http.MethodGet && !op.movesFile)
}

// perform is the one way to a handler.
func perform[In, Out any](ctx context.Context, r *Router, op Op, in *In, handler func(context.Context, Caller, *In) (Out, error)) (Out, error) {
	caller := exchangeOf(ctx).caller
	if caller.IsStaff && r.auditor != nil && !op.onlyLooks() {
		handler = audited(r.auditor, op, handler)
	}
	out, err := handler(ctx, caller, in)
	if err != nil {
		return out, publicError(ctx, err)
	}
	return out, nil
}

func audited[In, Out any](auditor Auditor, op Op, handler func(context.Context, Caller, *In) (Out, error)) func(context.Context, Caller, *In) (Out, error) {
	return func(ctx context.Context, caller Caller, in *In) (out Out, err error) {
		err = auditor(ctx, op, caller, in, func(ctx context.Context) *fault.Error {
			var failure error
			if out, failure = handler(ctx, caller, in); failure != nil {
				return publicError(ctx, failure)
			}
			return nil
		})
		return out, err
	}
}
