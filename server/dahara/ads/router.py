from fastapi import APIRouter

router = APIRouter(tags=["ads"])
