package club

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/account"
	"rallyline/server/internal/apperror"
	"rallyline/server/internal/applink"
	"rallyline/server/internal/database"
	"rallyline/server/internal/mail"
	"rallyline/server/internal/secret"
	"rallyline/server/internal/team"
)

const invitationLifetimeDays = 14

var (
	roleLabels           = map[Role]string{RoleAdmin: "Admin", RoleCoach: "Coach"}
	errInvitationExpired = apperror.New(apperror.NotFound, "invitation_expired",
		"That invitation has expired or was already used. Ask the club for a new one.")
)

// Invitation is a row of club_invitations.
type Invitation struct {
	ID        uuid.UUID
	ClubID    uuid.UUID
	InviterID uuid.UUID
	Email     string
	Role      Role
	TokenHash string
	ExpiresAt time.Time
}

// TableName names the table for GORM.
func (Invitation) TableName() string { return "club_invitations" }

// Invite mails a single-use link that adds its holder to the staff, replacing an earlier one to
// that address. Admins only. It fails with rate_limited or mail_unavailable.
func (s *Service) Invite(ctx context.Context, id uuid.UUID, email string, role Role) (View, error) {
	token := secret.GenerateToken()
	invitation := Invitation{
		ID: uuid.New(), ClubID: id, InviterID: database.GetUserID(ctx), Email: mail.NormalizeAddress(email), Role: role,
		TokenHash: secret.HashToken(token), ExpiresAt: s.Clock.Now().AddDate(0, 0, invitationLifetimeDays),
	}
	message, err := database.Query(ctx, s.DB, func(tx *gorm.DB) (mail.Message, error) {
		return s.composeInvitation(tx, invitation, token)
	})
	if err != nil {
		return View{}, err
	}
	if err := s.Limiter.Consume(ctx, team.InvitationLimit, invitation.InviterID.String(), 1); err != nil {
		return View{}, err
	}
	// Sending between the two transactions holds no connection, and stores no invitation that was not sent.
	if err := s.Mail.Send(ctx, message); err != nil {
		return View{}, err
	}
	return s.changeClub(ctx, id, func(tx *gorm.DB) error {
		if _, err := database.LockRow[Club](tx, "id = ?", id); err != nil {
			return err
		}
		if err := tx.Delete(&Invitation{}, "club_id = ? AND email = ?", id, invitation.Email).Error; err != nil {
			return err
		}
		return tx.Create(&invitation).Error
	})
}

// composeInvitation fails with forbidden unless the user is an admin of the club.
func (s *Service) composeInvitation(tx *gorm.DB, invitation Invitation, token string) (mail.Message, error) {
	club, err := database.LockRow[Club](tx, "id = ?", invitation.ClubID)
	if err != nil {
		return mail.Message{}, err
	}
	inviter, err := account.FindCurrentUser(tx)
	return mail.Message{
		To:      invitation.Email,
		Subject: fmt.Sprintf("Join the staff of %s on Rallyline", club.Name),
		Heading: "Join " + club.Name,
		Body:    inviter.DisplayName + " invited you to the club's staff, where you can see its teams side by side.",
		Details: []mail.Detail{{Label: "Your role", Value: roleLabels[invitation.Role]}},
		Button:  &mail.Button{Label: "Accept the invitation", URL: applink.ClubInvite.BuildURL(s.PublicURL, token)},
		Footer:  fmt.Sprintf("Open the link on your phone. It works once, for the next %d days.", invitationLifetimeDays),
	}, err
}

// RevokeInvitation stops an invitation's link from working. Admins only.
func (s *Service) RevokeInvitation(ctx context.Context, invitationID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return database.DeleteRow[Invitation](tx, "id = ?", invitationID) })
}

// Join adds the user to a club's staff by an invitation's token. It fails with invitation_expired.
func (s *Service) Join(ctx context.Context, token string) (View, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (View, error) {
		var id uuid.NullUUID
		if err := tx.Raw("SELECT join_club(?, ?)", secret.HashToken(token), s.Clock.Now()).Row().Scan(&id); err != nil {
			return View{}, err
		}
		if !id.Valid {
			return View{}, errInvitationExpired
		}
		return s.findView(ctx, tx, id.UUID)
	})
}
