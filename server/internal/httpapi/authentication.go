package httpapi

import (
	"context"
	"net/netip"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/ratelimit"
)

// addressLimit is far above what a whole club needs to sign up and join from one gym's network.
var addressLimit = ratelimit.Limit{Name: "address", Count: 1000, Period: time.Hour}

type clientAddressKey struct{}

// authenticate puts the Bearer token's user into the request's context. Public operations have no
// user, and their writes count against the client's address.
func (s *Server) authenticate(c *fiber.Ctx) error {
	if operation := getOperation(c); operation.IsPublic {
		if operation.Route.Method != fiber.MethodGet {
			if err := s.limitAddress(c.UserContext()); err != nil {
				return err
			}
		}
		return c.Next()
	}

	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return apperror.ErrUnauthenticated
	}
	ctx, err := s.Accounts.Authenticate(c.UserContext(), token)
	if err != nil {
		return err
	}
	c.SetUserContext(ctx)
	return c.Next()
}

func (s *Server) limitAddress(ctx context.Context) error {
	address, _ := ctx.Value(clientAddressKey{}).(string)
	// One IPv6 subscriber controls a whole /64.
	if parsed, err := netip.ParseAddr(address); err == nil && parsed.Unmap().Is6() {
		address = netip.PrefixFrom(parsed, 64).Masked().String()
	}
	return s.Limiter.Consume(ctx, addressLimit, address, 1)
}

func withClientAddress(ctx context.Context, address string) context.Context {
	return context.WithValue(ctx, clientAddressKey{}, address)
}
