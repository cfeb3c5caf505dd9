// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgconn"
	"golang.org/x/crypto/bcrypt"
)

const minSecretLength = 32

// Database holds the settings of commands that need only PostgreSQL.
type Database struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"10"`
}

// Config holds the settings of the API and the worker. docs/deployment.md describes each one.
type Config struct {
	Database

	RedisURL string `env:"REDIS_URL" envDefault:"redis://127.0.0.1:6379"`
	// RedisPrefix starts every key and queue name, so that deployments can share a Redis server.
	// It defaults to the name of the database.
	RedisPrefix string `env:"REDIS_PREFIX"`

	SMTPURL string `env:"SMTP_URL,notEmpty"`
	// MailFrom defaults to no-reply at the host of PublicURL.
	MailFrom string `env:"MAIL_FROM"`

	MediaDirectory         string `env:"MEDIA_DIRECTORY,notEmpty"`
	ONNXRuntimeLibraryPath string `env:"ONNXRUNTIME_LIBRARY_PATH"`

	// PublicURL is the address at which users reach the server, without a trailing slash.
	PublicURL string `env:"PUBLIC_URL,notEmpty"`
	Port      int    `env:"PORT" envDefault:"8080"`
	// TrustedProxies lists the addresses and CIDR ranges whose X-Real-IP header is believed.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`

	// MetricsAddress is the private host and port at which a process serves /metrics. Empty serves none.
	MetricsAddress string `env:"METRICS_ADDRESS"`

	JWTSecret  string `env:"JWT_SECRET,notEmpty"`
	BcryptCost int    `env:"BCRYPT_COST" envDefault:"12"`

	App App
}

// App identifies the published app, so that links open it. Every field is optional.
type App struct {
	// AppleID is the Apple team identifier and the bundle identifier, joined by a dot.
	AppleID             string   `env:"APPLE_APP_ID"`
	AppStoreURL         string   `env:"APP_STORE_URL"`
	AndroidPackage      string   `env:"ANDROID_PACKAGE"`
	AndroidFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
	PlayStoreURL        string   `env:"PLAY_STORE_URL"`
}

// LoadDatabase reads the database settings from the process's environment.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// Load reads and validates every setting from the process's environment.
func Load() (Config, error) {
	return Parse(nil)
}

// Parse reads and validates every setting from variables, or from the process's environment if
// variables is nil.
func Parse(variables map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minSecretLength {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minSecretLength)
	}
	if config.BcryptCost < bcrypt.MinCost || config.BcryptCost > bcrypt.MaxCost {
		return Config{}, fmt.Errorf("BCRYPT_COST is %d, expected %d to %d", config.BcryptCost, bcrypt.MinCost, bcrypt.MaxCost)
	}

	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	publicURL, err := url.Parse(config.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "http" && publicURL.Scheme != "https") {
		return Config{}, fmt.Errorf("PUBLIC_URL is %q, expected an http or https URL", config.PublicURL)
	}
	if config.MailFrom == "" {
		config.MailFrom = "Rallyline <no-reply@" + publicURL.Hostname() + ">"
	}

	connection, err := pgconn.ParseConfig(config.DatabaseURL)
	if err != nil {
		return Config{}, errors.New("DATABASE_URL is not a PostgreSQL connection URL")
	}
	if config.RedisPrefix == "" {
		config.RedisPrefix = connection.Database
	}
	return config, nil
}
