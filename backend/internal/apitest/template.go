package apitest

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/database"
	"tidystar/backend/migrations"
)

const (
	templatePrefix   = "tidystar_template_"
	templateLifetime = 24 * time.Hour
)

// createTemplate returns the name of a database that holds the current migrations, and creates it if no
// earlier run has. An advisory lock makes the test binaries of other packages wait meanwhile.
func createTemplate() (string, error) {
	admin, err := openAdminDatabase()
	if err != nil {
		return "", err
	}
	digest, err := hashMigrations()
	if err != nil {
		return "", err
	}

	// Only its owner may copy a template, so each role has its own.
	var roleID int64
	if err := admin.Raw("SELECT oid::bigint FROM pg_roles WHERE rolname = current_user").Scan(&roleID).Error; err != nil {
		return "", err
	}

	name := fmt.Sprintf("%s%d_%x", templatePrefix, roleID, digest[:8])
	return name, admin.Transaction(func(lock *gorm.DB) error {
		if err := lock.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", name).Error; err != nil {
			return err
		}
		var databaseCount int64
		err := lock.Table("pg_database").Where("datname = ?", name).Count(&databaseCount).Error
		if err != nil {
			return err
		}
		if databaseCount == 0 {
			if err := buildTemplate(admin, name); err != nil {
				return err
			}
		}
		if err := recordTemplateUse(admin, name, time.Now()); err != nil {
			return err
		}
		return dropUnusedTemplates(admin)
	})
}

// buildTemplate gives the database its name only once the migrations have succeeded.
func buildTemplate(admin *gorm.DB, name string) error {
	partialName := name + "_partial"
	if err := createMigratedDatabase(admin, partialName); err != nil {
		return err
	}
	return admin.Exec("ALTER DATABASE " + partialName + " RENAME TO " + name).Error
}

// recordTemplateUse stores usedAt as the database's comment.
func recordTemplateUse(admin *gorm.DB, name string, usedAt time.Time) error {
	return admin.Exec(fmt.Sprintf("COMMENT ON DATABASE %s IS '%s'", name, usedAt.UTC().Format(time.RFC3339))).Error
}

// dropUnusedTemplates keeps those of the last day, which a run of another checkout may be using.
func dropUnusedTemplates(admin *gorm.DB) error {
	cutoff := time.Now().UTC().Add(-templateLifetime).Format(time.RFC3339)
	var names []string
	err := admin.Table("pg_database").
		Where("pg_has_role(datdba, 'MEMBER')").
		Where("starts_with(datname, ?) AND shobj_description(oid, 'pg_database') < ?", templatePrefix, cutoff).
		Pluck("datname", &names).Error
	for _, name := range names {
		err = errors.Join(err, admin.Exec("DROP DATABASE IF EXISTS "+name).Error)
	}
	return err
}

func createMigratedDatabase(admin *gorm.DB, name string) error {
	for _, statement := range []string{"DROP DATABASE IF EXISTS ", "CREATE DATABASE "} {
		if err := admin.Exec(statement + name).Error; err != nil {
			return err
		}
	}
	db, err := openDatabase(name, connectionsPerDatabase)
	if err != nil {
		return err
	}
	defer func() { _ = database.Close(db) }()
	return database.Migrate(context.Background(), db)
}

func hashMigrations() ([]byte, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return nil, err
	}
	digest := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return nil, err
		}
		digest.Write(content)
	}
	return digest.Sum(nil), nil
}
