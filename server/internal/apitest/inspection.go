package apitest

import (
	"errors"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const (
	waitTimeout  = 60 * time.Second
	pollInterval = 20 * time.Millisecond
)

// WaitUntil polls condition, and fails the test if it stays false.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	timeout, ticks := time.After(waitTimeout), time.Tick(pollInterval)
	for !condition() {
		select {
		case <-ticks:
		case <-timeout:
			t.Fatal("condition stayed false until the timeout")
		}
	}
}

// SendConcurrently calls send requestCount times at once, and counts the responses by error code. "" counts successes.
func SendConcurrently(requestCount int, send func(index int) *Response) map[string]int {
	responses := make([]*Response, requestCount)
	var running sync.WaitGroup
	for index := range requestCount {
		running.Go(func() { responses[index] = send(index) })
	}
	running.Wait()
	counts := map[string]int{}
	for _, response := range responses {
		counts[string(response.GetProblem().Code)]++
	}
	return counts
}

// CountQueries returns the number of SQL statements that the server runs during action.
func (s *Server) CountQueries(action func()) int {
	var queryCount atomic.Int64
	count, name := func(*gorm.DB) { queryCount.Add(1) }, uuid.NewString()
	callbacks := s.DB.Session(s.T.Context()).Callback()
	require.NoError(s.T, errors.Join(
		callbacks.Query().Register(name, count), callbacks.Row().Register(name, count), callbacks.Raw().Register(name, count),
		callbacks.Create().Register(name, count), callbacks.Update().Register(name, count), callbacks.Delete().Register(name, count),
	))
	action()
	return int(queryCount.Load())
}

// DumpTables returns the rows of every table in the catalogue as sorted text, by table name.
func (s *Server) DumpTables() map[string]string {
	session := s.DB.Session(s.T.Context())
	var tableNames []string
	require.NoError(s.T, session.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").Scan(&tableNames).Error)
	dump := map[string]string{}
	for _, tableName := range tableNames {
		var rows []string
		require.NoError(s.T, session.Raw("SELECT entry::text FROM "+tableName+" entry ORDER BY 1").Scan(&rows).Error)
		dump[tableName] = strings.Join(rows, "\n")
	}
	return dump
}
