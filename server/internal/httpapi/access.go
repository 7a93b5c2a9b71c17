package httpapi

import (
	"context"
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/limiter"
	"github.com/google/uuid"

	"deskrover/server/api"
	"deskrover/server/internal/apperror"
	"deskrover/server/internal/changefeed"
	"deskrover/server/internal/model"
)

// DefaultRequestsPerMinute leaves room for a first sync that prefetches thousands of thumbnails.
const DefaultRequestsPerMinute = 12_000

const (
	idempotencyKeyHeader   = "Idempotency-Key"
	maxIdempotencyKeyBytes = 128
)

// Authenticator verifies an access token. It refuses a token with an
// unauthenticated rejection. Any other error means that it could not decide.
type Authenticator interface {
	Authenticate(ctx context.Context, accessToken string) (model.Principal, error)
}

type (
	principalContextKey struct{}
	actorContextKey     struct{}
)

// getPrincipal returns the authenticated identity, or the zero value on a public route.
func getPrincipal(ctx context.Context) model.Principal {
	principal, _ := ctx.Value(principalContextKey{}).(model.Principal)
	return principal
}

// getActor returns the member who requests a route under /w/:workspaceId, or the zero value elsewhere.
func getActor(ctx context.Context) changefeed.Actor {
	actor, _ := ctx.Value(actorContextKey{}).(changefeed.Actor)
	return actor
}

// getBearerToken returns "" if the request has none.
func getBearerToken(c fiber.Ctx) string {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func authenticateRequests(authenticator Authenticator) fiber.Handler {
	return func(c fiber.Ctx) error {
		accessToken := getBearerToken(c)
		if accessToken == "" {
			return apperror.New(api.ErrorCodeUnauthenticated, "the Authorization header has no bearer token")
		}
		principal, err := authenticator.Authenticate(c.Context(), accessToken)
		if err != nil {
			return err
		}
		c.SetContext(context.WithValue(c.Context(), principalContextKey{}, principal))
		return c.Next()
	}
}

func limitRequestRate(requestsPerMinute int) fiber.Handler {
	return limiter.New(limiter.Config{
		Max:          requestsPerMinute,
		Expiration:   time.Minute,
		KeyGenerator: func(c fiber.Ctx) string { return getPrincipal(c.Context()).UserID.String() },
		LimitReached: func(fiber.Ctx) error {
			return apperror.New(api.ErrorCodeRateLimited, "the user exceeded %d requests per minute", requestsPerMinute)
		},
	})
}

func (h *handler) requireMembership(c fiber.Ctx) error {
	ctx := c.Context()
	workspaceID, err := uuid.Parse(c.Params("workspaceId"))
	if err != nil {
		return apperror.New(api.ErrorCodeWorkspaceNotFound, "workspaceId %q is not a UUID", c.Params("workspaceId"))
	}
	member, err := changefeed.FindMember(h.DB.WithContext(ctx), workspaceID, getPrincipal(ctx).UserID)
	if err != nil {
		return err
	}
	actor := changefeed.Actor{WorkspaceID: workspaceID, UserID: member.UserID, IdempotencyKey: c.Get(idempotencyKeyHeader)}
	// The contract's tag checks this only on the operations that declare the header.
	if len(actor.IdempotencyKey) > maxIdempotencyKeyBytes {
		return apperror.NewFieldError(idempotencyKeyHeader, fmt.Sprint("max=", maxIdempotencyKeyBytes))
	}
	// A PUT is repeatable without a stored key, so a chunk's body is not hashed.
	if actor.IdempotencyKey != "" && c.Method() != fiber.MethodPut {
		actor.RequestHash = hashRequest(c)
	}
	c.SetContext(context.WithValue(ctx, actorContextKey{}, actor))
	return c.Next()
}

func hashRequest(c fiber.Ctx) []byte {
	hash := sha256.New()
	hash.Write([]byte(c.Method() + " " + c.OriginalURL() + "\n"))
	hash.Write(c.Request().Body())
	return hash.Sum(nil)
}
