package main

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"kaamkaaj/dev/fake"
)

func registerDevRoutes(router *gin.Engine, environment *fake.Environment) {
	router.GET("/dev/messages", func(c *gin.Context) {
		items := []gin.H{}
		for _, message := range environment.Outbox.ListMessages(c.Query("to")) {
			items = append(items, gin.H{"to": message.To, "text": message.Text})
		}
		c.JSON(http.StatusOK, gin.H{"items": items})
	})

	router.PUT("/dev/clock", func(c *gin.Context) {
		var body struct {
			Now time.Time `json:"now" binding:"required"`
		}
		if err := c.ShouldBindJSON(&body); err != nil {
			c.JSON(http.StatusUnprocessableEntity, gin.H{"detail": "now must be an RFC 3339 instant"})
			return
		}
		environment.Clock.Freeze(body.Now)
		c.JSON(http.StatusOK, body)
	})

	router.DELETE("/dev/clock", func(c *gin.Context) {
		environment.Clock.Resume()
		c.Status(http.StatusNoContent)
	})
}
