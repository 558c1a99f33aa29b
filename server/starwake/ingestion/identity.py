"""Keeps one row for each GitHub repository id across renames, transfers and reused names."""

from sqlalchemy import text
from sqlmodel import Session, select

from starwake.github.schemas import RepositoryIdentity
from starwake.ingestion.records import refresh_records
from starwake.ingestion.repositories import find_repositories, get_repository_id
from starwake.models import Repository, RepositoryName

MERGE_STATEMENTS = (
    """
    INSERT INTO trending_entry AS entry
        (repository_id, period, list_language, date, is_computed, rank, period_stars)
    SELECT :target_id, period, list_language, date, is_computed, rank, period_stars
    FROM trending_entry WHERE repository_id = :source_id
    ON CONFLICT (repository_id, period, list_language, date, is_computed) DO UPDATE SET
        rank = least(entry.rank, excluded.rank),
        period_stars = greatest(entry.period_stars, excluded.period_stars)
    """,
    """
    DELETE FROM trending_list_item AS item USING trending_list_item AS better_item
    WHERE item.repository_id IN (:source_id, :target_id)
        AND better_item.repository_id IN (:source_id, :target_id)
        AND (item.period, item.list_language) = (better_item.period, better_item.list_language)
        AND item.rank > better_item.rank
    """,
    "UPDATE trending_list_item SET repository_id = :target_id WHERE repository_id = :source_id",
    "UPDATE repository_name SET repository_id = :target_id WHERE repository_id = :source_id",
)


def apply_identity(
    session: Session, requested_name: str, identity: RepositoryIdentity
) -> Repository | None:
    """Record that `requested_name` resolves to `identity`, and return its row if it has one."""
    names = {requested_name.lower(), identity.name_with_owner.lower()}
    query = select(Repository).where(Repository.github_id == identity.database_id)
    repository = session.exec(query).first()

    for name, holder in find_repositories(session, names).items():
        if holder is repository or holder not in session:
            continue
        if holder.github_id is not None:
            release_name(session, holder, name)
        elif repository is None:
            repository = holder
        else:
            merge_repositories(session, source=holder, target=repository)

    if repository is not None:
        repository.github_id = identity.database_id
        repository.full_name = identity.name_with_owner
        repository.is_unavailable = False
        for name in names:
            session.merge(RepositoryName(name=name, repository_id=get_repository_id(repository)))
    return repository


def release_name(session: Session, repository: Repository, name: str) -> None:
    """Take `name` from `repository`, because it now belongs to another GitHub repository."""
    session.delete(session.get_one(RepositoryName, name))
    if repository.full_name.lower() == name:
        repository.is_unavailable = True
    session.flush()


def merge_repositories(session: Session, *, source: Repository, target: Repository) -> None:
    """Move the history, list items and names of `source` to `target`, and delete `source`."""
    session.flush()
    ids = {"source_id": source.id, "target_id": target.id}
    for statement in MERGE_STATEMENTS:
        session.connection().execute(text(statement), ids)
    session.delete(source)
    refresh_records(session)
