package application_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/database"
)

func TestShutdownCompletesRequestInProgress(t *testing.T) {
	server := apitest.NewServer(t)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, shutDown := context.WithCancel(t.Context())
	server.Router.GET("/slow", func(c *gin.Context) {
		shutDown()
		apitest.WaitUntil(t, func() bool { return !isListening(listener.Addr()) })
		c.Status(http.StatusNoContent)
	})
	var running errgroup.Group
	running.Go(func() error { return server.Run(ctx, listener) })

	response, err := http.Get("http://" + listener.Addr().String() + "/slow")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, running.Wait())
}

func isListening(address net.Addr) bool {
	connection, err := net.Dial("tcp", address.String())
	return err == nil && connection.Close() == nil
}

func TestCopiesCanMigrateAtOnce(t *testing.T) {
	pool := apitest.NewServerOn(t, apitest.CreateEmptyDatabase(t)).DB.Pool()
	var copies errgroup.Group

	for range 3 {
		copies.Go(func() error { return database.Migrate(t.Context(), pool) })
	}

	assert.NoError(t, copies.Wait())
}
