package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"os"
	"slices"
	"strconv"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/golang-jwt/jwt/v5"
	"github.com/redis/go-redis/v9"
)

const minSigningKeyBits = 2048

func checkHostPort(name, value string) error {
	if _, port, err := net.SplitHostPort(value); err != nil || validator.New().Var(port, "number") != nil {
		return fmt.Errorf("%s %q must have the form host:port", name, value)
	}
	return nil
}

func checkRedisURL(value string) error {
	if _, err := redis.ParseURL(value); err != nil {
		// The parser's error repeats the URL, which can contain a password.
		return errors.New("REDIS_URL must have the form redis[s]://[user:password@]host:port[/database]")
	}
	return nil
}

func checkSMTP(smtp SMTP) error {
	if _, err := mail.ParseAddress(smtp.From); err != nil {
		return fmt.Errorf("MAIL_FROM %q is not an email address", smtp.From)
	}
	switch {
	case !slices.Contains([]string{SMTPSecuritySTARTTLS, SMTPSecurityTLS, SMTPSecurityNone}, smtp.Security):
		return fmt.Errorf("SMTP_SECURITY %q must be starttls, tls or none", smtp.Security)
	case (smtp.Username == "") != (smtp.Password == ""):
		return errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	case smtp.Security == SMTPSecurityNone && smtp.Password != "":
		return errors.New("SMTP_SECURITY none would send SMTP_PASSWORD unencrypted")
	}
	return checkHostPort("SMTP_ADDRESS", smtp.Address)
}

func checkCompanyProvider(provider CompanyProvider) error {
	if provider == (CompanyProvider{}) {
		return nil
	}
	if provider.IssuerURL == "" || provider.ClientID == "" || provider.ClientSecret == "" {
		return errors.New("OIDC_ISSUER_URL, OIDC_CLIENT_ID and OIDC_CLIENT_SECRET must be set together")
	}
	_, err := parseSecureURL("OIDC_ISSUER_URL", provider.IssuerURL)
	return err
}

// parseSecureURL accepts https, and http for a loopback host.
func parseSecureURL(name, value string) (*url.URL, error) {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Hostname() == "" {
		return nil, fmt.Errorf("%s %q must be a URL that starts with https://", name, value)
	}
	isLoopback := parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback()
	if parsed.Scheme == "https" || (parsed.Scheme == "http" && isLoopback) {
		return parsed, nil
	}
	return nil, fmt.Errorf("%s %q must use https", name, value)
}

func (server *Server) normalizePublicURL() error {
	server.PublicURL = strings.TrimRight(strings.TrimSpace(server.PublicURL), "/")
	parsed, err := parseSecureURL("PUBLIC_URL", server.PublicURL)
	if err != nil {
		return err
	}
	if server.PublicURL != parsed.Scheme+"://"+parsed.Host {
		return fmt.Errorf("PUBLIC_URL %q must have only a scheme, a host and a port", parsed.Redacted())
	}
	return nil
}

func (server *Server) normalizeTrustedProxies() error {
	for index, value := range server.TrustedProxies {
		proxy := strings.TrimSpace(value)
		server.TrustedProxies[index] = proxy
		if net.ParseIP(proxy) != nil {
			continue
		}
		prefix, err := netip.ParsePrefix(proxy)
		if err != nil {
			return fmt.Errorf("TRUSTED_PROXIES entry %q must be an IP address or a CIDR range", proxy)
		}
		if prefix.Bits() == 0 {
			return fmt.Errorf("TRUSTED_PROXIES entry %q would let every client choose its IP address", proxy)
		}
	}
	return nil
}

func (server *Server) normalizeSignUpEmailDomains() error {
	for index, value := range server.SignUpEmailDomains {
		domain := strings.ToLower(strings.TrimPrefix(strings.TrimSpace(value), "@"))
		if validator.New().Var(domain, "fqdn") != nil {
			return fmt.Errorf("SIGNUP_EMAIL_DOMAINS entry %q must be a domain name without wildcards", value)
		}
		server.SignUpEmailDomains[index] = domain
	}
	return nil
}

func (server *Server) readSigningKey() error {
	keyPEM, err := os.ReadFile(server.SigningKeyFile)
	if err != nil {
		return fmt.Errorf("SIGNING_KEY_FILE is not readable: %w", err)
	}
	if server.SigningKey, err = jwt.ParseRSAPrivateKeyFromPEM(keyPEM); err != nil {
		return fmt.Errorf("SIGNING_KEY_FILE %q must hold an RSA private key in PEM format", server.SigningKeyFile)
	}
	if bitCount := server.SigningKey.N.BitLen(); bitCount < minSigningKeyBits {
		return fmt.Errorf("SIGNING_KEY_FILE holds a key of %d bits: the minimum is %d", bitCount, minSigningKeyBits)
	}
	return nil
}

func (server *Server) parseLogLevel() error {
	if server.LogLevel.UnmarshalText([]byte(server.LogLevelName)) != nil {
		return fmt.Errorf("LOG_LEVEL %q must be debug, info, warn or error", server.LogLevelName)
	}
	return nil
}

func (server *Server) parseRequestRate() (err error) {
	if server.RequestRateText == "" {
		return nil
	}
	if server.RequestsPerMinute, err = strconv.Atoi(server.RequestRateText); err != nil || server.RequestsPerMinute < 1 {
		return fmt.Errorf("REQUESTS_PER_MINUTE %q must be a positive integer", server.RequestRateText)
	}
	return nil
}
