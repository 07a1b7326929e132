package main

import (
	"errors"
	"fmt"
	"net/url"
	"time"

	"github.com/caarlos0/env/v11"

	"kaamkaaj/internal/backup"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/messaging"
)

const minTokenSecretLength = 32

type databaseConfig struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

type backupConfig struct {
	Database      databaseConfig
	Directory     string `env:"BACKUP_DIRECTORY"      envDefault:"backups"`
	RetentionDays int    `env:"BACKUP_RETENTION_DAYS" envDefault:"30"`
}

type messagingConfig struct {
	SMTPURL        string `env:"SMTP_URL,notEmpty"`
	MailFrom       string `env:"MAIL_FROM,notEmpty"`
	SMSURLTemplate string `env:"SMS_URL_TEMPLATE"`
}

type serveConfig struct {
	Backup    backupConfig
	Billing   billingConfig
	Messaging messagingConfig

	RedisURL       string   `env:"REDIS_URL,notEmpty"`
	PublicURL      url.URL  `env:"PUBLIC_URL,notEmpty"`
	TokenSecret    string   `env:"TOKEN_SECRET,notEmpty"`
	EncryptionKeys string   `env:"ENCRYPTION_KEYS,notEmpty"`
	Host           string   `env:"LISTEN_HOST"`
	Port           string   `env:"PORT"                     envDefault:"8080"`
	MetricsAddress string   `env:"METRICS_ADDRESS"`
	AllowedOrigins []string `env:"ALLOWED_ORIGINS"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
}

func loadServeConfig() (serveConfig, error) {
	config, err := env.ParseAs[serveConfig]()
	if err != nil {
		return config, err
	}
	if len(config.TokenSecret) < minTokenSecretLength {
		return config, fmt.Errorf("TOKEN_SECRET must have at least %d characters", minTokenSecretLength)
	}
	if scheme := config.PublicURL.Scheme; scheme != "http" && scheme != "https" {
		return config, errors.New("PUBLIC_URL must start with https:// or http://")
	}
	return config, nil
}

func (c databaseConfig) openDatabase() (*database.DB, error) {
	return database.Open(c.DatabaseURL, time.Now)
}

func (c backupConfig) newService() (*backup.Service, error) {
	databaseURL, err := parseSecretURL("DATABASE_URL", c.Database.DatabaseURL)
	if err != nil {
		return nil, err
	}
	if c.RetentionDays < 1 {
		return nil, errors.New("BACKUP_RETENTION_DAYS must be at least 1")
	}
	retention := time.Duration(c.RetentionDays) * 24 * time.Hour
	return &backup.Service{DatabaseURL: databaseURL, Directory: c.Directory, Retention: retention, Clock: time.Now}, nil
}

func (c messagingConfig) newMessenger() (*messaging.Messenger, error) {
	smtpURL, err := parseSecretURL("SMTP_URL", c.SMTPURL)
	if err != nil {
		return nil, err
	}
	messenger := &messaging.Messenger{}
	if messenger.Mail, err = messaging.NewSMTPSender(smtpURL, c.MailFrom); err != nil {
		return nil, fmt.Errorf("SMTP_URL or MAIL_FROM: %w", err)
	}
	if c.SMSURLTemplate == "" {
		return messenger, nil
	}
	if messenger.SMS, err = messaging.NewSMSGateway(c.SMSURLTemplate); err != nil {
		return nil, fmt.Errorf("SMS_URL_TEMPLATE: %w", err)
	}
	return messenger, nil
}

// parseSecretURL replaces the error of url.Parse, which would quote the password.
func parseSecretURL(name, text string) (*url.URL, error) {
	parsed, err := url.Parse(text)
	if err != nil || parsed.Scheme == "" {
		return nil, fmt.Errorf("%s is not a URL; percent-encode special characters in the password", name)
	}
	return parsed, nil
}
