// Package config reads and checks the environment variables of the production binary.
package config

import (
	"crypto/rsa"
	"errors"
	"log/slog"

	"github.com/caarlos0/env/v11"
)

// Values of SMTP_SECURITY.
const (
	SMTPSecuritySTARTTLS = "starttls"
	SMTPSecurityTLS      = "tls"
	SMTPSecurityNone     = "none"
)

// Database holds the setting that every command needs.
type Database struct {
	DSN string `env:"DATABASE_DSN,notEmpty"`
}

// SMTP describes the server that delivers mail.
type SMTP struct {
	Address  string `env:"SMTP_ADDRESS,notEmpty"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// CompanyProvider describes the company's identity provider. An empty IssuerURL selects passwords.
type CompanyProvider struct {
	IssuerURL    string `env:"OIDC_ISSUER_URL"`
	ClientID     string `env:"OIDC_CLIENT_ID"`
	ClientSecret string `env:"OIDC_CLIENT_SECRET"`
}

// Server holds the settings of `deskrover serve`.
type Server struct {
	ListenAddress      string   `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicURL          string   `env:"PUBLIC_URL,notEmpty"`
	RedisURL           string   `env:"REDIS_URL,notEmpty"`
	SigningKeyFile     string   `env:"SIGNING_KEY_FILE,notEmpty"`
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`
	SignUpEmailDomains []string `env:"SIGNUP_EMAIL_DOMAINS"`
	LogLevelName       string   `env:"LOG_LEVEL" envDefault:"info"`
	RequestRateText    string   `env:"REQUESTS_PER_MINUTE"`
	Database           Database
	SMTP               SMTP
	CompanyProvider    CompanyProvider

	// These are parsed from the text above, so that an error names the variable and not the field.
	SigningKey *rsa.PrivateKey `env:"-"`
	LogLevel   slog.Level      `env:"-"`
	// RequestsPerMinute is 0 for the default.
	RequestsPerMinute int `env:"-"`
}

// LoadDatabase reads DATABASE_DSN from environment, which has the format of os.Environ.
func LoadDatabase(environment []string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: env.ToMap(environment)})
}

// LoadServer reads all settings. The error names each variable that is missing, invalid or unsafe.
func LoadServer(environment []string) (Server, error) {
	server, err := env.ParseAsWithOptions[Server](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Server{}, err
	}
	err = errors.Join(
		checkHostPort("LISTEN_ADDRESS", server.ListenAddress),
		checkRedisURL(server.RedisURL),
		checkSMTP(server.SMTP),
		checkCompanyProvider(server.CompanyProvider),
		server.normalizePublicURL(),
		server.normalizeTrustedProxies(),
		server.normalizeSignUpEmailDomains(),
		server.readSigningKey(),
		server.parseLogLevel(),
		server.parseRequestRate(),
	)
	return server, err
}
