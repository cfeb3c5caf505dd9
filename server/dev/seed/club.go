package main

import (
	"context"
	"errors"
	"fmt"
	"runtime"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"rallyline/server/internal/account"
	"rallyline/server/internal/application"
	"rallyline/server/internal/club"
	"rallyline/server/internal/database"
	"rallyline/server/internal/team"
)

// logins is the content of logins.json.
type logins struct {
	Admin, Coach, Player, Parent, Scorekeeper account.Registration
	// NewUser has no team. It is created last, so it also marks the demo club as complete.
	NewUser account.Registration
}

// seeder creates the demo club through the services that the API uses, as the users who would.
type seeder struct {
	api, worker *application.Services
	logins      logins
	// teams starts with the team that the player, the parent and the scorekeeper join.
	teams []demoTeam
}

// getDemoID returns the same id for the same names in every database.
func getDemoID(names ...any) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, fmt.Appendln([]byte("demo "), names...))
}

func (s *seeder) isSeeded(ctx context.Context) (bool, error) {
	return database.Query(ctx, s.worker.DB, func(tx *gorm.DB) (bool, error) {
		var count int64
		err := tx.Model(&account.User{}).Where("email = ?", s.logins.NewUser.Email).Count(&count).Error
		return count > 0, err
	})
}

func (s *seeder) seedClub(ctx context.Context) error {
	if err := s.deleteIncompleteClub(ctx); err != nil {
		return fmt.Errorf("delete the incomplete demo club: %w", err)
	}
	coachCtx, err := s.createClub(ctx)
	if err != nil {
		return fmt.Errorf("create the club: %w", err)
	}
	// Teams are listed newest first.
	for _, demo := range slices.Backward(s.teams) {
		if err := s.createTeam(coachCtx, demo); err != nil {
			return fmt.Errorf("create team %q: %w", demo.name, err)
		}
	}
	err = errors.Join(
		s.addMember(coachCtx, s.logins.Player, team.RolePlayer, athleteJersey),
		s.addMember(coachCtx, s.logins.Parent, team.RoleParent, athleteJersey),
		s.addMember(coachCtx, s.logins.Scorekeeper, team.RoleParent, scorekeeperJersey),
		s.seedMatches(coachCtx),
		s.seedReel(coachCtx),
		s.seedComments(coachCtx),
	)
	if err != nil {
		return err
	}
	_, err = s.signUp(ctx, s.logins.NewUser)
	return err
}

// deleteIncompleteClub removes what an interrupted run has left.
func (s *seeder) deleteIncompleteClub(ctx context.Context) error {
	emails := []string{s.logins.Admin.Email, s.logins.Coach.Email, s.logins.Player.Email, s.logins.Parent.Email, s.logins.Scorekeeper.Email}
	return s.worker.DB.Transact(ctx, func(tx *gorm.DB) error {
		return errors.Join(
			tx.Delete(&team.Team{}, "club_id = ?", getDemoID(clubName)).Error,
			tx.Delete(&club.Club{}, "id = ?", getDemoID(clubName)).Error,
			tx.Delete(&account.User{}, "email IN ?", emails).Error,
		)
	})
}

func (s *seeder) signUp(ctx context.Context, login account.Registration) (uuid.UUID, error) {
	authentication, err := s.api.Accounts.SignUp(ctx, login)
	if err != nil {
		return uuid.Nil, fmt.Errorf("sign up %s: %w", login.Email, err)
	}
	return authentication.Profile.ID, nil
}

// createClub creates the club with its admin and its coach, and returns a context that acts as the coach.
func (s *seeder) createClub(ctx context.Context) (context.Context, error) {
	adminID, adminErr := s.signUp(ctx, s.logins.Admin)
	coachID, coachErr := s.signUp(ctx, s.logins.Coach)
	if err := errors.Join(adminErr, coachErr); err != nil {
		return nil, err
	}
	created, err := s.api.Clubs.Create(database.WithUserID(ctx, adminID), getDemoID(clubName), clubName)
	if err != nil {
		return nil, err
	}
	// A coach otherwise joins through a mailed link.
	return database.WithUserID(ctx, coachID), s.worker.DB.Transact(ctx, func(tx *gorm.DB) error {
		return tx.Table("club_staff").Create(map[string]any{"club_id": created.ID, "user_id": coachID, "role": club.RoleCoach}).Error
	})
}

func (s *seeder) createTeam(ctx context.Context, demo demoTeam) error {
	created, err := s.api.Teams.Create(ctx, team.Team{
		ID: getDemoID(demo.name), ClubID: new(getDemoID(clubName)), Name: demo.name, Discipline: demo.discipline, Season: seasonName,
	})
	if err != nil {
		return err
	}
	var players []team.Player
	for index, player := range demo.newSimulatedTeam(0).Players {
		players = append(players, team.Player{
			ID: player.ID, TeamID: created.ID, Name: demo.players[index].name, Jersey: player.Jersey, Position: player.Position,
		})
	}
	_, err = s.api.Teams.CreatePlayers(ctx, players)
	return err
}

// addMember lets a new user join the first team, and has the coach confirm their link to the athlete with jersey.
func (s *seeder) addMember(coachCtx context.Context, login account.Registration, role team.Role, jersey int) error {
	userID, err := s.signUp(coachCtx, login)
	if err != nil {
		return err
	}
	joined, err := s.api.Teams.Get(coachCtx, getDemoID(s.teams[0].name))
	if err != nil {
		return err
	}
	if _, err := s.api.Teams.Join(database.WithUserID(coachCtx, userID), *joined.InviteCode, role); err != nil {
		return err
	}
	_, err = s.api.Teams.SetAthleteLinks(coachCtx, joined.ID, userID, []uuid.UUID{getDemoID(joined.Name, jersey)})
	return err
}

func (s *seeder) seedMatches(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0) + 1)
	// The filmed matches take longest, so they start first.
	for _, isFilmed := range []bool{true, false} {
		for _, demo := range s.teams {
			for index := range demo.matches {
				if demo.matches[index].isFilmed == isFilmed {
					group.Go(func() error { return s.seedMatch(ctx, demo, index) })
				}
			}
		}
	}
	return group.Wait()
}
