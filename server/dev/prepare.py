"""Creates and migrates the development database."""

import argparse

from dev.services import delete_storage, prepare_storage
from dev.settings import DevSettings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="delete all existing data first")
    settings = DevSettings()
    if parser.parse_args().reset:
        delete_storage(settings)
    prepare_storage(settings)


if __name__ == "__main__":
    main()
