package demo

import (
	"context"
	"time"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/civil"
)

// clearInboxes marks the history's notifications as read, so only recent ones are on the bell.
func (s *seeder) clearInboxes(ctx context.Context) error {
	for _, actor := range append([]access.Actor{s.owner}, s.staff...) {
		if err := s.Notifications.MarkRead(ctx, actor, nil); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createPendingRequests(ctx context.Context) error {
	s.clock.Freeze(s.now.Add(-20 * time.Hour))
	for offset, reason := range []string{"Cousin's wedding in Mysuru", "Going to my village", "Moving house"} {
		from := s.today.AddDays(4 + offset)
		if _, err := s.requestLeave(ctx, s.staff[10+3*offset], from, from+2, reason); err != nil {
			return err
		}
	}
	s.clock.Freeze(s.now)
	_, err := s.Attendance.CreateRequest(ctx, s.staff[outsideIndex], api.CorrectionRequestInput{
		Date: s.today - 2, InTime: civil.NewTimeOfDay(9, 25), OutTime: civil.NewTimeOfDay(19, 30),
		Reason: "Stayed late for stock-taking, and my phone was switched off",
	})
	return err
}

func (s *seeder) createPosts(ctx context.Context) error {
	announcements := []api.AnnouncementInput{
		{Title: "Salary slips are now in the app", Body: "Open the Salary tab to see or share your slip. Tell Meena if a day looks wrong.", Pinned: new(true)},
		{Title: "नई यूनिफ़ॉर्म आ गई है", Body: "अपनी यूनिफ़ॉर्म स्टोर से गणेश जी से ले लें। साइज़ बदलना हो तो इसी हफ़्ते बता दें।"},
		{Title: "Stock-taking on Saturday", Body: "We close at 5 pm on Saturday to count stock. Tea and snacks are on the shop."},
	}
	for index, input := range announcements {
		s.clock.Freeze(s.now.AddDate(0, 0, -19+9*index))
		if _, err := s.Announcements.Create(ctx, s.owner, input); err != nil {
			return err
		}
	}
	feedback := []api.FeedbackInput{
		{Rating: 5, Text: new("Salary always comes on time. Thank you.")},
		{Rating: 3, Text: new("The store room gets very hot in the afternoon. Could we have another fan?"), Anonymous: new(true)},
		{Rating: 4, Text: new("लंच ब्रेक बारी-बारी से हो तो काउंटर खाली नहीं रहेगा।")},
		{Rating: 5, Text: new("Applying for leave is much easier now."), Anonymous: new(true)},
	}
	for index, input := range feedback {
		s.clock.Freeze(s.now.AddDate(0, 0, -20+6*index))
		if _, err := s.Feedback.Create(ctx, s.staff[5+4*index], input); err != nil {
			return err
		}
	}
	return nil
}
