package team

import (
	"context"
	"crypto/rand"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/account"
	"rallyline/server/internal/apperror"
	"rallyline/server/internal/applink"
	"rallyline/server/internal/database"
	"rallyline/server/internal/mail"
	"rallyline/server/internal/ratelimit"
)

const (
	inviteCodeLength = 8
	// inviteCodeAlphabet omits 0, 1, I and O, which people confuse. Its length divides 256, so a
	// random byte picks from it uniformly.
	inviteCodeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
)

// InvitationLimit counts the team and club invitations that one user mails.
var InvitationLimit = ratelimit.Limit{Name: "invitation", Count: 300, Period: 24 * time.Hour}

var (
	joinLimit            = ratelimit.Limit{Name: "join", Count: 20, Period: time.Hour}
	errUnknownInviteCode = apperror.New(apperror.NotFound, "unknown_invite_code", "No team has that code").WithField("inviteCode")
)

// Join adds the user to the team that has inviteCode, as a player or a parent.
// It fails with unknown_invite_code or rate_limited.
func (s *Service) Join(ctx context.Context, inviteCode string, role Role) (View, error) {
	if err := s.Limiter.Consume(ctx, joinLimit, database.GetUserID(ctx).String(), 1); err != nil {
		return View{}, err
	}
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (View, error) {
		var teamID uuid.NullUUID
		if err := tx.Raw("SELECT join_team(?, ?)", normalizeInviteCode(inviteCode), role).Row().Scan(&teamID); err != nil {
			return View{}, err
		}
		if !teamID.Valid {
			return View{}, errUnknownInviteCode
		}
		return Find(tx, teamID.UUID)
	})
}

// RegenerateInviteCode replaces a team's invite code. Staff only.
func (s *Service) RegenerateInviteCode(ctx context.Context, id uuid.UUID) (View, error) {
	return s.changeTeam(ctx, id, func(tx *gorm.DB) error {
		if _, err := database.LockRow[Team](tx, "id = ?", id); err != nil {
			return err
		}
		return tx.Table("invite_codes").Where("team_id = ?", id).Update("code", generateInviteCode()).Error
	})
}

// Invite mails a team's invite code to each address once. Staff only.
// It fails with rate_limited or mail_unavailable.
func (s *Service) Invite(ctx context.Context, id uuid.UUID, addresses []string) error {
	template, err := database.Query(ctx, s.DB, func(tx *gorm.DB) (mail.Message, error) { return s.composeInvitation(tx, id) })
	if err != nil {
		return err
	}
	var messages []mail.Message
	for _, address := range addresses {
		template.To = mail.NormalizeAddress(address)
		if !slices.ContainsFunc(messages, func(message mail.Message) bool { return message.To == template.To }) {
			messages = append(messages, template)
		}
	}
	if err := s.Limiter.Consume(ctx, InvitationLimit, database.GetUserID(ctx).String(), len(messages)); err != nil {
		return err
	}
	return s.Mail.Send(ctx, messages...)
}

func (s *Service) composeInvitation(tx *gorm.DB, id uuid.UUID) (mail.Message, error) {
	team, err := Find(tx, id)
	if err != nil {
		return mail.Message{}, err
	}
	if team.InviteCode == nil {
		return mail.Message{}, apperror.ErrForbidden
	}
	code := *team.InviteCode
	inviter, err := account.FindCurrentUser(tx)
	if err != nil {
		return mail.Message{}, err
	}
	return mail.Message{
		Subject: fmt.Sprintf("Join %s on Rallyline", team.Name),
		Heading: "Join " + team.Name,
		Body:    inviter.DisplayName + " invited you to follow the team's matches, stats and livestreams on Rallyline.",
		Details: []mail.Detail{{Label: "Invite code", Value: code[:inviteCodeLength/2] + " " + code[inviteCodeLength/2:]}},
		Button:  &mail.Button{Label: "Join the team", URL: applink.Join.BuildURL(s.PublicURL, code)},
		Footer:  "Open the link on your phone, or type the code in the app. If you don't know this team, ignore this email.",
	}, nil
}

func generateInviteCode() string {
	code := make([]byte, inviteCodeLength)
	rand.Read(code)
	for index, value := range code {
		code[index] = inviteCodeAlphabet[int(value)%len(inviteCodeAlphabet)]
	}
	return string(code)
}

// normalizeInviteCode keeps the letters and digits of code, in upper case.
func normalizeInviteCode(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, code)
}
